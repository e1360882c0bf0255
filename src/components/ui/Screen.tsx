import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from './Toast';
import { LIMITED_FONT_SCALE, MaxFontScaleContext } from './font-scale';
import { layoutStyles } from './layout-styles';
import { SPACING } from './theme';
import { createThemedStyles } from './theme-context';

interface ScreenProps {
  children: ReactNode;
  /** Stays under the content. */
  footer?: ReactNode;
  /** A 'plain' footer has no surface or border of its own. */
  footerVariant?: 'bar' | 'plain';
  /** Keeps the footer and the toast above the keyboard. */
  followsKeyboard?: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footer: { paddingVertical: SPACING.md, gap: SPACING.sm },
  pinnedBar: { borderBottomWidth: 1, paddingVertical: SPACING.sm },
}));

function ScreenBottom({
  footer,
  footerVariant = 'bar',
  followsKeyboard = false,
}: Omit<ScreenProps, 'children'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  return (
    <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: bottom }}>
      <View style={[hasFooter && footerVariant === 'bar' && styles.bar, { paddingBottom: bottom }]}>
        {hasFooter && (
          <View style={[layoutStyles.page, styles.footer]}>
            <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </View>
      <Toast />
    </KeyboardStickyView>
  );
}

/** Owns the background, the side and bottom insets, the footer and the toast. */
export function Screen({ children, ...bottomProps }: ScreenProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={layoutStyles.fill}>{children}</View>
      <ScreenBottom {...bottomProps} />
    </View>
  );
}

/** A full-width strip for a result that stays in view while the content scrolls. */
export function PinnedBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles.pinnedBar]}>
      <View style={[layoutStyles.page, layoutStyles.compactColumn]}>
        <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}
