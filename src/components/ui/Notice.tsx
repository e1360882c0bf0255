import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { layoutStyles } from './layout-styles';
import { RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';

interface NoticeProps {
  title?: string;
  message: string;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});

/** A warning that stays in the page. */
export function Notice({ title, message, children }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: useColors().warningSoft }]}>
      <Icon name="alert-outline" color="warning" />
      <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
        {title && (
          <Text weight="semibold" color="warning">
            {title}
          </Text>
        )}
        <Caption color="warning">{message}</Caption>
        {children}
      </View>
    </View>
  );
}
