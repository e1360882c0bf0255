import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { SPACING } from '../ui/theme';

interface ValueChangeProps {
  before: string;
  /** Absent if the value does not change. */
  after?: string;
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
});

export function ValueChange({ before, after }: ValueChangeProps): ReactElement {
  if (after === undefined) return <Caption>{before}</Caption>;
  return (
    <View accessible role="img" aria-label={`from ${before} to ${after}`} style={styles.row}>
      <Caption>{before}</Caption>
      <Icon name="arrow-right" color="textMuted" size={14} />
      <Text weight="semibold">{after}</Text>
    </View>
  );
}
