import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Heading, Text } from '../../src/components/ui/Text';
import { layoutStyles } from '../../src/components/ui/layout-styles';
import { SPACING } from '../../src/components/ui/theme';
import { createThemedStyles } from '../../src/components/ui/theme-context';
import type { AppServices, Confirmation } from '../../src/types/services';

interface DialogState {
  request: { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void } | null;
}

interface ConfirmationStandIn extends Pick<AppServices, 'requestConfirmation'> {
  ConfirmationDialog: ComponentType;
}

const useStyles = createThemedStyles(() => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { width: '100%', maxWidth: 340, padding: SPACING.xl, paddingBottom: SPACING.lg },
  actions: { justifyContent: 'flex-end' },
}));

/** Stands in for the platform's alert, which does nothing in a browser. */
export function createConfirmationDialog(): ConfirmationStandIn {
  const useDialogState = create<DialogState>(() => ({ request: null }));

  function ConfirmationDialog(): ReactElement | null {
    const styles = useStyles();
    const request = useDialogState((state) => state.request);
    if (!request) return null;
    const { title, message, confirmLabel, cancelLabel, isDestructive } = request.confirmation;
    const closeDialog = (isConfirmed: boolean): void => {
      useDialogState.setState({ request: null });
      request.resolve(isConfirmed);
    };
    return (
      <View role="alertdialog" aria-modal aria-label={title} style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Heading>{title}</Heading>
          <Text color="textMuted">{message}</Text>
          <View style={[layoutStyles.wrappingRow, styles.actions]}>
            <Button variant="surface" label={cancelLabel} onPress={() => closeDialog(false)} />
            <Button
              variant={isDestructive ? 'destructive' : 'surface'}
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </View>
        </Card>
      </View>
    );
  }

  return {
    ConfirmationDialog,
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => useDialogState.setState({ request: { confirmation, resolve } })),
  };
}
