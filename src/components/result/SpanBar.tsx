import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { MethodResult, StackAnalysis } from '../../types/analysis';
import type { Stack } from '../../types/model';
import { METHODS } from '../../utils/analyze-stack';
import { createGapScale, type GapScale } from '../../utils/chart-layout';
import {
  formatAllowedGap,
  formatSpan,
  METHOD_ABBREVIATIONS,
  METHOD_NAMES,
} from '../../utils/format-result';
import { Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/theme-context';
import { AllowedBand } from './AllowedBand';
import { Interval } from './Interval';
import { LimitLabels } from './LimitLabels';
import { MeanLabel } from './MeanLabel';

interface SpanBarProps {
  stack: Stack;
  analysis: StackAnalysis | null;
}

interface SpanTrackProps {
  result: MethodResult;
  scale: GapScale;
  height: number;
}

// The minimum width keeps a span with no tolerance visible.
const SPAN_SHAPE = { top: 0, bottom: 0, minWidth: 3, borderRadius: 3 };

const useStyles = createThemedStyles((colors) => ({
  passingSpan: { ...SPAN_SHAPE, backgroundColor: colors.pass },
  failingSpan: { ...SPAN_SHAPE, backgroundColor: colors.fail },
  insideBand: { top: 0, bottom: 0, backgroundColor: colors.failMuted },
  meanLine: { top: 3, bottom: 3, width: 1.5, marginLeft: -0.75, backgroundColor: colors.text },
  miniPlot: { height: 24, justifyContent: 'space-evenly' },
  chart: { gap: 2 },
  chartRow: { flexDirection: 'row', gap: SPACING.sm },
  methodLabels: { paddingVertical: 6, gap: 6 },
  plot: { flex: 1, justifyContent: 'space-evenly' },
  gutter: { height: 0, opacity: 0 },
}));

function createSpanScale({ stack, analysis }: SpanBarProps): GapScale {
  const ends = analysis ? [analysis.wcMin, analysis.wcMax, analysis.rssMin, analysis.rssMax] : [];
  return createGapScale(stack, ends);
}

/** A failing span is solid outside the band and muted inside it. */
function SpanTrack({ result, scale: { band, getPosition }, height }: SpanTrackProps): ReactElement {
  const styles = useStyles();
  const start = getPosition(result.min);
  const end = getPosition(result.max);
  const clampToBand = (position: number): number =>
    Math.min(Math.max(position, band.min), band.max);
  return (
    <View style={{ height }}>
      <Interval
        start={start}
        end={end}
        style={result.passes ? styles.passingSpan : styles.failingSpan}
      />
      {!result.passes && (
        <Interval start={clampToBand(start)} end={clampToBand(end)} style={styles.insideBand} />
      )}
    </View>
  );
}

function renderTracks(analysis: StackAnalysis | null, scale: GapScale, height: number): ReactNode {
  return (
    analysis &&
    METHODS.map((method) => (
      <SpanTrack key={method} result={analysis.results[method]} scale={scale} height={height} />
    ))
  );
}

/** Indents an axis by the width of the method labels, at any text size. */
function AxisRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chartRow}>
      <Text variant="chartLabel" style={styles.gutter}>
        {METHOD_ABBREVIATIONS.rss}
      </Text>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}

/** The text equivalent of the span bar. */
export function describeSpans(stack: Stack, analysis: StackAnalysis | null): string {
  const spanDescriptions = METHODS.flatMap((method) => {
    const result = analysis?.results[method];
    if (!result) return [];
    const verdict = result.passes ? 'inside' : 'outside';
    return [`${METHOD_NAMES[method]} ${formatSpan(result, stack.decimals)}, ${verdict}.`];
  });
  const allowedGap = `Allowed gap ${formatAllowedGap(stack, stack.decimals)} ${stack.unit}.`;
  return [allowedGap, ...spanDescriptions].join(' ');
}

/** The span bar without labels. The text beside it carries the same information. */
export function MiniSpanBar(props: SpanBarProps): ReactElement {
  const scale = createSpanScale(props);
  return (
    <AllowedBand limits={props.stack} scale={scale} style={useStyles().miniPlot}>
      {renderTracks(props.analysis, scale, 6)}
    </AllowedBand>
  );
}

/** The allowed band with both spans and the mean. The caller labels it with `describeSpans`. */
export function SpanBar(props: SpanBarProps): ReactElement {
  const { stack, analysis } = props;
  const styles = useStyles();
  const scale = createSpanScale(props);
  const meanPosition = analysis && scale.getPosition(analysis.meanGap);
  return (
    <View aria-hidden style={styles.chart}>
      {meanPosition !== null && (
        <AxisRow>
          <MeanLabel position={meanPosition} />
        </AxisRow>
      )}
      <View style={styles.chartRow}>
        <View style={styles.methodLabels}>
          {METHODS.map((method) => (
            <Text key={method} variant="chartLabel" color="textMuted">
              {METHOD_ABBREVIATIONS[method]}
            </Text>
          ))}
        </View>
        <AllowedBand limits={stack} scale={scale} style={styles.plot}>
          {renderTracks(analysis, scale, 12)}
          {meanPosition !== null && <Interval start={meanPosition} style={styles.meanLine} />}
        </AllowedBand>
      </View>
      <AxisRow>
        <LimitLabels stack={stack} scale={scale} />
      </AxisRow>
    </View>
  );
}
