import { router } from 'expo-router';

import { useServices, useStackActions } from '../../services/services-context';
import { EXAMPLE_PARTS, EXAMPLE_STACK } from '../../utils/example-stack';
import { getStackPath } from '../../utils/routes';
import { useExclusiveTask } from '../ui/use-exclusive-task';

/** Returns a function that creates the example stack and opens it. */
export function useOpenExample(): () => Promise<void> {
  const { createId } = useServices();
  const { createStack } = useStackActions();
  const { runTask } = useExclusiveTask();
  return () =>
    runTask(async () => {
      const stackId = createId();
      if (await createStack(stackId, EXAMPLE_STACK, EXAMPLE_PARTS))
        router.navigate(getStackPath(stackId));
    });
}
