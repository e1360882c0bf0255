import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METHODS } from '../../utils/analyze-stack';
import {
  formatAllowedGap,
  formatMargin,
  formatSpan,
  METHOD_ABBREVIATIONS,
} from '../../utils/format-result';
import { MiniSpanBar } from '../result/SpanBar';
import { MethodBadge } from '../result/VerdictBadge';
import { PinnedBar } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/font-scale';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { useLoopResult } from './loop-context';

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  spans: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
  span: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
  },
});

/** Covers the top of the part list once the result panel has scrolled away. */
export function CompactResult(): ReactElement | null {
  const { stack, analysis } = useLoopResult();
  const { decimals } = stack;
  // Under large text, the figures would cover the steppers. The panel still has them.
  const showsFigures = !useIsTextLarge();
  if (!analysis) return null;
  const { widerMethod } = analysis;
  const widerResult = analysis.results[widerMethod];
  return (
    <View role="summary" aria-label="Pinned result" style={styles.overlay}>
      <PinnedBar>
        <View style={styles.spans}>
          {METHODS.map((method) => (
            <View key={method} style={styles.span}>
              <MethodBadge method={method} passes={analysis.results[method].passes} />
              {showsFigures && (
                <Text weight="medium">{formatSpan(analysis.results[method], decimals)}</Text>
              )}
            </View>
          ))}
        </View>
        <MiniSpanBar stack={stack} analysis={analysis} />
        <View style={layoutStyles.spreadRow}>
          <Caption color={widerResult.passes ? 'textMuted' : 'fail'}>
            {`${METHOD_ABBREVIATIONS[widerMethod]} ${formatMargin(widerResult, decimals).toLowerCase()}`}
          </Caption>
          {showsFigures && <Caption>{`Allowed ${formatAllowedGap(stack, decimals)}`}</Caption>}
        </View>
      </PinnedBar>
    </View>
  );
}
