import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { layoutStyles } from './layout-styles';
import { useColors } from './theme-context';

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles the switch, which is less than 44 points high by itself. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={layoutStyles.row}
    >
      <View style={layoutStyles.fill}>
        <Text variant="heading" weight="medium">
          {label}
        </Text>
        <Caption>{description}</Caption>
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.switchTrack }}
        thumbColor={colors.switchThumb}
      />
    </Touchable>
  );
}
