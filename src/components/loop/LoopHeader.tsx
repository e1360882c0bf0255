import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { UndoButton } from './UndoButton';

interface LoopHeaderProps {
  stackId: string;
  title: string;
  onToggleMenu: () => void;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });

/** Memoized, because setting header options re-renders the whole navigator. */
export const LoopHeader = memo(function LoopHeader({
  stackId,
  title,
  onToggleMenu,
}: LoopHeaderProps): ReactElement {
  return (
    <Stack.Screen
      options={{
        title,
        headerRight: () => (
          <View style={styles.actions}>
            <UndoButton stackId={stackId} />
            <IconButton icon="dots-horizontal" label="Stack menu" onPress={onToggleMenu} />
          </View>
        ),
      }}
    />
  );
});
