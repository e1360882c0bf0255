import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useStackState } from '../../services/services-context';
import type { StackSummary } from '../../types/model';

/** Follows the store only while the list is in front, so that an edit does not re-render it. */
export function useListedStacks(): StackSummary[] {
  const isFocused = useIsFocused();
  const [listedStacks, setListedStacks] = useState<StackSummary[] | null>(null);
  const stacks = useStackState((state) =>
    isFocused || !listedStacks ? state.stacks : listedStacks,
  );
  if (stacks !== listedStacks) setListedStacks(stacks);
  return stacks;
}
