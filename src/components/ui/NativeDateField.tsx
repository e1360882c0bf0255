import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '../../services/dates';
import type { DateFieldProps } from '../../types/services';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldStyles } from './field-styles';
import { layoutStyles } from './layout-styles';
import { SPACING } from './theme';
import { useColors } from './theme-context';

const styles = StyleSheet.create({
  androidField: { paddingHorizontal: SPACING.md, gap: SPACING.xs },
  iosField: { borderWidth: 0 },
});

/** The platform's date picker. */
export function NativeDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const pickerOptions = {
    mode: 'date',
    value: parseCalendarDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <View style={[fieldStyles.frame, styles.iosField]}>
        <DateTimePicker
          {...pickerOptions}
          display="compact"
          accentColor={colors.accent}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  // On Android the component renders nothing, and reopens its dialog when a callback changes.
  return (
    <Touchable
      aria-label={`${label}, ${formatCalendarDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      style={[fieldStyles.frame, styles.androidField]}
    >
      <Text variant="heading" weight="regular" style={layoutStyles.fill}>
        {formatCalendarDate(value)}
      </Text>
      <Icon name="calendar-blank-outline" color="textMuted" />
    </Touchable>
  );
}
