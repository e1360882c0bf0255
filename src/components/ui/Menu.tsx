import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADIUS, SPACING } from './theme';
import { createThemedStyles } from './theme-context';

interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
}

interface MenuProps {
  label: string;
  items: MenuItem[];
  onClose: () => void;
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    alignSelf: 'flex-end',
    flexShrink: 1,
    minWidth: 232,
    maxWidth: '90%',
    margin: SPACING.sm,
    marginTop: 0,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.24)',
  },
  // A ScrollView grows by default, which would stretch the menu to the screen's height.
  scrollArea: { flexGrow: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));

/**
 * Opens under the header's trailing button. It is an overlay, not a `Modal`, because iOS cannot
 * present a sheet or an alert while a `Modal` is being dismissed.
 */
export function Menu({ label, items, onClose }: MenuProps): ReactElement {
  const styles = useStyles();
  // Android's back button closes the menu, not the screen.
  usePreventRemove(true, onClose);
  return (
    <View
      accessibilityViewIsModal
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.menu}>
        <ScrollView role="menu" bounces={false} style={styles.scrollArea}>
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              disabled={item.disabled}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              style={styles.item}
            >
              <Icon name={item.icon} color={item.isDestructive ? 'fail' : 'textMuted'} />
              <Text variant="heading" weight="regular" color={item.isDestructive ? 'fail' : 'text'}>
                {item.label}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
