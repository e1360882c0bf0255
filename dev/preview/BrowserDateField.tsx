import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { useFieldStyles } from '../../src/components/ui/field-styles';
import { layoutStyles } from '../../src/components/ui/layout-styles';
import { SPACING } from '../../src/components/ui/theme';
import { formatCalendarDate } from '../../src/services/dates';
import type { DateFieldProps } from '../../src/types/services';

/** The browser's own date input covers the field invisibly, and opens its picker. */
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.md } });

/** Stands in for the platform's date picker. */
export function BrowserDateField({ label, value, onChange }: DateFieldProps): ReactElement {
  return (
    <View style={[useFieldStyles().frame, styles.field]}>
      <Text variant="heading" weight="regular" style={layoutStyles.fill}>
        {formatCalendarDate(value)}
      </Text>
      <Icon name="calendar-blank-outline" color="textMuted" />
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
