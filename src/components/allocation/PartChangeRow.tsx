import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Part } from '../../types/model';
import { isLowerLimitLost } from '../../utils/design-checks';
import { formatEntered } from '../../utils/format-number';
import { formatPartSize, formatTolerance } from '../../utils/format-result';
import { getPartLimits } from '../../utils/part-size';
import { formatSensitivitySuffix, PartLabel } from '../result/PartLabel';
import { CardRow, type RowPosition } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { ValueChange } from './ValueChange';

interface PartChangeRowProps extends RowPosition {
  before: Part;
  /** Absent if there is no proposal for the part. */
  after?: Part;
  decimals: number;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  texts: { paddingVertical: 6 },
  rowWithTrailing: { paddingRight: SPACING.xs },
});

/** A part's tolerance before and after a change, with its nominal if that changes too. */
export function PartChangeRow({
  before,
  after,
  decimals,
  trailing,
  ...position
}: PartChangeRowProps): ReactElement {
  const formatValue = after && after.nominal !== before.nominal ? formatPartSize : formatTolerance;
  return (
    <CardRow {...position}>
      <View style={[styles.row, Boolean(trailing) && styles.rowWithTrailing]}>
        <PartLabel direction={before.direction}>
          <View style={[layoutStyles.spreadRow, styles.texts]}>
            <Text weight="medium">
              {before.name}
              <Caption>{formatSensitivitySuffix(before)}</Caption>
            </Text>
            <ValueChange
              before={formatValue(before, decimals)}
              after={after && formatValue(after, decimals)}
            />
          </View>
          {after && isLowerLimitLost(before, after) && (
            <Caption color="warning">{`Its lower limit would be ${formatEntered(getPartLimits(after).min, decimals)}. Lock it to keep its size.`}</Caption>
          )}
        </PartLabel>
        {trailing}
      </View>
    </CardRow>
  );
}
