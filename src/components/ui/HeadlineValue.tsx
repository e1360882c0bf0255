import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ColorName, TextVariant } from './theme';

interface HeadlineValueProps {
  value: string;
  suffix?: string;
  color?: ColorName;
  variant?: Extract<TextVariant, 'headline' | 'title' | 'subtitle'>;
}

/** A longer value uses a smaller size, so that it stays on one line at 320 points. */
const MAX_LARGE_VALUE_LENGTH = 9;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});

export function HeadlineValue({
  value,
  suffix,
  color,
  variant = 'headline',
}: HeadlineValueProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'subtitle' : variant} color={color}>
        {value}
      </Text>
      {suffix && <Text color="textMuted">{suffix}</Text>}
    </View>
  );
}
