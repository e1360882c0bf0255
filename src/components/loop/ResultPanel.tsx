import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Part, Stack, Unit } from '../../types/model';
import { METHODS } from '../../utils/analyze-stack';
import { formatFixed, NO_VALUE } from '../../utils/format-number';
import { formatCoverage, formatRate } from '../../utils/format-rate';
import { DEFAULT_K_FACTOR } from '../../utils/limits';
import { getStackPath } from '../../utils/routes';
import { MethodRow } from '../result/MethodRow';
import { describeSpans, SpanBar } from '../result/SpanBar';
import { Card, Divider } from '../ui/Card';
import { HeadlineValue } from '../ui/HeadlineValue';
import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsTextLarge } from '../ui/font-scale';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { useLoopResult } from './loop-context';
import { useValueAfterBurst } from './use-value-after-burst';

interface GapFigureProps {
  label: string;
  gap: number | undefined;
  decimals: number;
  unit: Unit;
  align: 'flex-start' | 'flex-end';
}

/** On a narrower screen, two headline figures do not fit side by side. */
const MIN_HEADLINE_SCREEN_WIDTH = 360;

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  panelWithLink: { paddingBottom: 0 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  rate: {
    flexGrow: 1,
    flexShrink: 1,

    marginRight: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  linkArea: { marginTop: SPACING.xs },
});

const GapFigure = memo(function GapFigure({
  label,
  gap,
  decimals,
  unit,
  align,
}: GapFigureProps): ReactElement {
  const variant = useWindowDimensions().width < MIN_HEADLINE_SCREEN_WIDTH ? 'title' : 'headline';
  return (
    <View accessible style={[layoutStyles.shrink, { alignItems: align }]}>
      <Caption>{label}</Caption>
      {gap === undefined ? (
        <HeadlineValue variant={variant} value={NO_VALUE} color="textMuted" />
      ) : (
        <HeadlineValue variant={variant} value={formatFixed(gap, decimals)} suffix={unit} />
      )}
    </View>
  );
});

function explainWideRss(stack: Stack, parts: Part[]): string {
  const isCausedByUniformPart =
    stack.kFactor <= DEFAULT_K_FACTOR && parts.some((part) => part.distribution === 'uniform');
  const limits = isCausedByUniformPart ? 'a uniform part’s limits' : 'the parts’ limits';
  return `RSS is wider than worst case because k·σ reaches past ${limits}.`;
}

export function ResultPanel(): ReactElement {
  const { stack, parts, analysis, rejectPpm } = useLoopResult();
  const isTextLarge = useIsTextLarge();
  const isRssWider = useValueAfterBurst(analysis?.widerMethod === 'rss');
  return (
    <Card style={[styles.panel, analysis && styles.panelWithLink]}>
      <View style={styles.figures}>
        <GapFigure
          label="Nominal gap"
          gap={analysis?.nominalGap}
          decimals={stack.decimals}
          unit={stack.unit}
          align="flex-start"
        />
        <GapFigure
          label="Mean gap"
          gap={analysis?.meanGap}
          decimals={stack.decimals}
          unit={stack.unit}
          align={isTextLarge ? 'flex-start' : 'flex-end'}
        />
      </View>
      <Touchable
        aria-label={describeSpans(stack, analysis)}
        accessibilityHint="Edits the allowed gap"
        onPress={() => router.navigate(getStackPath(stack.id, 'edit'))}
      >
        <SpanBar stack={stack} analysis={analysis} />
      </Touchable>
      {METHODS.map((method) => (
        <MethodRow key={method} stack={stack} analysis={analysis} method={method} />
      ))}
      {stack.kFactor < DEFAULT_K_FACTOR && (
        <Caption color="warning">{`${formatCoverage(stack.kFactor)}.`}</Caption>
      )}
      {isRssWider && <Caption>{explainWideRss(stack, parts)}</Caption>}
      {analysis && (
        <View style={styles.linkArea}>
          <Divider />
          <Touchable
            aria-label={`Analysis. Predicted outside ${formatRate(rejectPpm)}`}
            onPress={() => router.navigate(getStackPath(stack.id, 'analysis'))}
            style={styles.link}
          >
            <View style={[styles.rate, { flexBasis: isTextLarge ? '100%' : 0 }]}>
              <Text color="textMuted">Predicted outside</Text>
              <Text weight="semibold">{formatRate(rejectPpm)}</Text>
            </View>
            <Text weight="medium" color="accent">
              Analysis
            </Text>
            <Icon name="chevron-right" color="accent" />
          </Touchable>
        </View>
      )}
    </Card>
  );
}
