import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { layoutStyles } from './layout-styles';
import { SPACING } from './theme';

type ChoiceRole = 'checkbox' | 'radio';

interface ChoiceRowProps {
  role: ChoiceRole;
  label: string;
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
}

const ICONS: Record<ChoiceRole, { checked: IconName; unchecked: IconName }> = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.xs } });

export function ChoiceRow({
  role,
  label,
  detail,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[layoutStyles.row, styles.row]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'textMuted'}
        size={22}
      />
      <View style={[layoutStyles.fill, layoutStyles.spreadRow]}>
        <Text>{label}</Text>
        {detail && <Caption>{detail}</Caption>}
      </View>
    </Touchable>
  );
}
