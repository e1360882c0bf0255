import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layout-styles';
import { useCloseScreen } from '../ui/navigation-hooks';

interface ApplyFooterProps {
  /** Absent if there is nothing to apply. */
  onApply?: () => void;
  isApplying?: boolean;
}

const styles = StyleSheet.create({ apply: { flexGrow: 3 } });

export function ApplyFooter({ onApply, isApplying = false }: ApplyFooterProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        label="Cancel"
        disabled={isApplying}
        onPress={closeScreen}
        style={layoutStyles.grow}
      />
      <Button
        variant="primary"
        label="Apply"
        disabled={!onApply || isApplying}
        onPress={onApply}
        style={styles.apply}
      />
    </View>
  );
}
