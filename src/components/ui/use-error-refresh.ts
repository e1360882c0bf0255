import { useFormContext } from 'react-hook-form';

/**
 * Returns a function that validates the touched or invalid fields among `names` again. The form
 * validates only the field that changed, so an error that depends on another field would go stale.
 */
export function useErrorRefresh(names: string[]): () => void {
  const { getFieldState, trigger } = useFormContext();
  return () => {
    for (const name of names) {
      const { invalid, isTouched } = getFieldState(name);
      if (invalid || isTouched) void trigger(name);
    }
  };
}
