import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { layoutStyles } from './layout-styles';
import { RADIUS, SPACING } from './theme';
import { createThemedStyles } from './theme-context';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SegmentedControlProps<Value> {
  label: string;
  /** A hidden label is still the group's accessible name. */
  labelPosition?: 'above' | 'beside' | 'hidden';
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The average width of a label's character at the default text size. */
const CHARACTER_WIDTH = 7.5;

const useStyles = createThemedStyles((colors) => ({
  besideLabel: { minWidth: 48 },
  besideTrack: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlBackground,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  selectedFace: {
    backgroundColor: colors.controlSelected,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.16)',
  },
}));

/** Segments have equal widths, and wrap if the longest label needs more than its share. */
export function SegmentedControl<Value extends string | number>({
  label,
  labelPosition = 'above',
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isBeside = labelPosition === 'beside';
  const longestLabelLength = Math.max(...segments.map((segment) => segment.label.length));
  // With an icon, the longest label may not fit an equal share of a narrow screen.
  const flexBasis = segments[0]?.icon ? 'auto' : longestLabelLength * CHARACTER_WIDTH * fontScale;
  return (
    <View style={isBeside ? layoutStyles.wrappingRow : layoutStyles.compactColumn}>
      {labelPosition !== 'hidden' && (
        <Caption style={isBeside && styles.besideLabel}>{label}</Caption>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, isBeside && styles.besideTrack]}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-label={segment.label}
              aria-checked={isSelected}
              onPress={() => !isSelected && onChange(segment.value)}
              style={[styles.segment, { flexBasis }]}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                {segment.icon && <Icon name={segment.icon} color={color} size={16} />}
                <Text weight="medium" color={color} align="center">
                  {segment.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
