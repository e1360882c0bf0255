import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useStackActions, useStackState } from '../../services/services-context';
import { getNextEntry } from '../../utils/undo-history';
import { IconButton } from '../ui/IconButton';

export function UndoButton({ stackId }: { stackId: string }): ReactElement {
  const { restoreSnapshot } = useStackActions();
  const changeLabel = useStackState(({ history }) => getNextEntry(history, 'undo', stackId)?.label);
  return (
    <IconButton
      icon="undo"
      label="Undo"
      accessibilityHint={changeLabel}
      disabled={changeLabel === undefined}
      onPress={() => restoreSnapshot(stackId, 'undo')}
    />
  );
}

/** Puts Undo in the header of the screen that renders it. */
export const UndoHeader = memo(function UndoHeader({ stackId }: { stackId: string }): ReactElement {
  return <Stack.Screen options={{ headerRight: () => <UndoButton stackId={stackId} /> }} />;
});
