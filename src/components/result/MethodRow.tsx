import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Method, StackAnalysis } from '../../types/analysis';
import type { Stack } from '../../types/model';
import { formatEntered, formatFixed, NO_VALUE } from '../../utils/format-number';
import { formatMargin, formatSpan, METHOD_NAMES } from '../../utils/format-result';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { describeVerdict, VerdictBadge } from './VerdictBadge';

interface MethodRowProps {
  stack: Stack;
  analysis: StackAnalysis | null;
  method: Method;
}

/** With less room than this beside the badge, the badge moves under the figures. */
const MIN_FIGURES_WIDTH = 150;

const styles = StyleSheet.create({
  value: { marginLeft: 'auto', textAlign: 'right' },
  // The same width for Pass and Fail keeps the figures still when the verdict changes.
  badge: { flexShrink: 1, minWidth: 62, flexDirection: 'row', justifyContent: 'flex-end' },
});

/** One method's span, margin and verdict. */
export function MethodRow({ stack, analysis, method }: MethodRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { decimals, kFactor } = stack;
  const name = method === 'rss' ? `RSS, k = ${formatEntered(kFactor)}` : METHOD_NAMES[method];
  const result = analysis?.results[method];
  return (
    <View style={layoutStyles.wrappingRow}>
      <View
        accessible
        style={[
          layoutStyles.grow,
          layoutStyles.shrink,
          { flexBasis: MIN_FIGURES_WIDTH * fontScale },
        ]}
      >
        <View style={layoutStyles.spreadRow}>
          <Text weight="medium">{name}</Text>
          <Text variant="heading" color={result ? 'text' : 'textMuted'} style={styles.value}>
            {result ? formatSpan(result, decimals) : NO_VALUE}
          </Text>
        </View>
        {result && (
          <View style={layoutStyles.spreadRow}>
            <Caption>{`${formatFixed(analysis.meanGap, decimals)} ± ${formatFixed(result.half, decimals)}`}</Caption>
            <Caption color={result.passes ? 'textMuted' : 'fail'} style={styles.value}>
              {formatMargin(result, decimals)}
            </Caption>
          </View>
        )}
      </View>
      {result && (
        <View style={styles.badge}>
          <VerdictBadge
            passes={result.passes}
            label={result.passes ? 'Pass' : 'Fail'}
            accessibleLabel={describeVerdict(method, result.passes)}
          />
        </View>
      )}
    </View>
  );
}
