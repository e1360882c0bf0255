import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useStackActions, useStackState } from '../../services/services-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { announceMessage } from './announcements';
import { layoutStyles } from './layout-styles';
import { RADIUS, SPACING } from './theme';
import { createThemedStyles } from './theme-context';

const DURATIONS_MS = { info: 3000, error: 7000 };

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', bottom: '100%', left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  info: { backgroundColor: colors.text },
  error: { backgroundColor: colors.fail },
}));

/** Announces and expires each toast. The root calls it, so a change of screen repeats neither. */
export function useToastLifetime(): void {
  const toast = useStackState((state) => state.toast);
  const { dismissToast } = useStackActions();
  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(dismissToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);
}

/** Floats above its parent. Each screen has one, because a root toast sits behind an iOS sheet. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useStackState((state) => (isFocused ? state.toast : null));
  if (!toast) return null;
  return (
    <View style={styles.anchor}>
      <View style={layoutStyles.page}>
        <View accessible role="alert" style={[layoutStyles.row, styles.toast, styles[toast.tone]]}>
          <Icon
            name={toast.tone === 'error' ? 'alert-circle-outline' : 'check'}
            color="textInverse"
          />
          <Text weight="medium" color="textInverse">
            {toast.message}
          </Text>
        </View>
      </View>
    </View>
  );
}
