import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices, useStackActions, useStackState } from '../../services/services-context';
import type { StackSummary } from '../../types/model';
import { getStackPath } from '../../utils/routes';
import { getNextEntry } from '../../utils/undo-history';
import { STACK_DELETION_WARNING } from '../stack-list/StackCard';
import { Menu } from '../ui/Menu';
import { useCloseScreen } from '../ui/navigation-hooks';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';

interface LoopMenuProps {
  summary: StackSummary;
  onClose: () => void;
}

export function LoopMenu({ summary: { stack, parts }, onClose }: LoopMenuProps): ReactElement {
  const { createId } = useServices();
  const { deleteStack, duplicateStack, restoreSnapshot, showToast } = useStackActions();
  const confirmDeletion = useDeletionPrompt();
  const closeScreen = useCloseScreen();
  const canRedo = useStackState(
    ({ history }) => getNextEntry(history, 'redo', stack.id) !== undefined,
  );

  async function handleDuplicate(): Promise<void> {
    const copyStackId = createId();
    if (!(await duplicateStack(stack.id, copyStackId))) return;
    router.replace(getStackPath(copyStackId));
    showToast('You are now in the copy. Builds were not copied.');
  }

  async function handleDelete(): Promise<void> {
    if (!(await confirmDeletion(stack.name, STACK_DELETION_WARNING))) return;
    closeScreen();
    await deleteStack(stack.id);
  }

  return (
    <Menu
      label="Stack menu"
      onClose={onClose}
      items={[
        {
          label: 'Edit stack',
          icon: 'pencil-outline',
          onPress: () => router.navigate(getStackPath(stack.id, 'edit')),
        },
        {
          label: 'Redo',
          icon: 'redo',
          disabled: !canRedo,
          onPress: () => restoreSnapshot(stack.id, 'redo'),
        },
        {
          label: 'Reorder parts',
          icon: 'swap-vertical',
          disabled: parts.length < 2,
          onPress: () => router.navigate(getStackPath(stack.id, 'reorder')),
        },
        { label: 'Duplicate stack', icon: 'content-copy', onPress: handleDuplicate },
        {
          label: 'Delete stack',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
