import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PAGE_CONTENT_STYLE } from './PageScroll';
import { PinnedBar, Screen } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { LIMITED_FONT_SCALE } from './font-scale';
import { layoutStyles } from './layout-styles';
import { type FontWeight, SPACING } from './theme';

interface HeaderAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface FormScreenProps {
  title: string;
  cancelAction: HeaderAction;
  submitAction?: HeaderAction;
  /** Stays above the fields. */
  pinnedContent?: ReactNode;
  /** Stays under the fields, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The space kept under the focused field: for its error, and for the footer if there is one. */
const FIELD_CLEARANCE = 56;
const FOOTER_CLEARANCE = 72;

const styles = StyleSheet.create({
  headerButton: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.sm },
  contentUnderPinnedBar: { paddingTop: SPACING.md },
});

function HeaderButton({
  label,
  weight,
  ...action
}: HeaderAction & { weight: FontWeight }): ReactElement {
  return (
    <Touchable aria-label={label} {...action} style={styles.headerButton}>
      {/* The platform header has a fixed height. */}
      <Text
        variant="heading"
        weight={weight}
        color="accent"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A sheet with its actions in the header, where the keyboard cannot cover them. */
export function FormScreen({
  title,
  cancelAction,
  submitAction,
  pinnedContent,
  footer,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen footer={footer} followsKeyboard>
      <Stack.Screen
        options={{
          title,
          headerLeft: () => <HeaderButton {...cancelAction} weight="regular" />,
          headerRight: () => submitAction && <HeaderButton {...submitAction} weight="semibold" />,
        }}
      />
      {Boolean(pinnedContent) && <PinnedBar>{pinnedContent}</PinnedBar>}
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE + (footer ? FOOTER_CLEARANCE : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          PAGE_CONTENT_STYLE,
          layoutStyles.column,
          Boolean(pinnedContent) && styles.contentUnderPinnedBar,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
