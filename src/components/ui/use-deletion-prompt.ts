import { useServices } from '../../services/services-context';

/** Returns a function that asks before `name` is deleted, and resolves to true if it may be. */
export function useDeletionPrompt(): (name: string, consequence: string) => Promise<boolean> {
  const { requestConfirmation } = useServices();
  return (name, consequence) =>
    requestConfirmation({
      title: `Delete “${name}”?`,
      message: consequence,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
}
