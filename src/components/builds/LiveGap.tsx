import { type ReactElement, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Build, BuildFields, StackSummary } from '../../types/model';
import { evaluateMeasures } from '../../utils/builds';
import { formatFixed, NO_VALUE } from '../../utils/format-number';
import { formatMargin } from '../../utils/format-result';
import { HeadlineValue } from '../ui/HeadlineValue';
import { Caption } from '../ui/Text';
import { useChangeAnnouncement } from '../ui/announcements';
import { layoutStyles } from '../ui/layout-styles';
import { BuildBadge, getBuildStatusLabel } from './BuildBadge';
import { type BuildFormValues, createMeasuresSchema, getSizeKey } from './build-schema';

interface LiveGapProps extends StackSummary {
  build: Build | undefined;
  control: Control<BuildFormValues, unknown, BuildFields>;
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  // The Incomplete badge is wider than In or Out.
  incompleteVerdict: { flexBasis: 220 },
});

/** The gap of the sizes as typed. It alone subscribes to every keystroke. */
export function LiveGap({ stack, parts, build, control }: LiveGapProps): ReactElement {
  const schema = useMemo(() => createMeasuresSchema(parts, build), [parts, build]);
  const { data: measures, error } = schema.safeParse(useWatch({ control, name: 'sizes' }));
  const evaluation = measures && evaluateMeasures(stack, parts, measures);
  const result = evaluation?.unmeasuredParts.length === 0 ? evaluation : undefined;
  const verdict = result?.verdict ?? null;
  const invalidPart = parts.find((part) => getSizeKey(part) === error?.issues[0]?.path[0]);
  useChangeAnnouncement(verdict && getBuildStatusLabel(verdict));

  return (
    <View accessible style={layoutStyles.wrappingRow}>
      <View style={layoutStyles.shrink}>
        <Caption>Measured gap</Caption>
        {result ? (
          <HeadlineValue
            variant="title"
            value={formatFixed(result.gap, stack.decimals)}
            suffix={stack.unit}
            color={result.verdict.passes ? 'text' : 'fail'}
          />
        ) : (
          <HeadlineValue variant="title" value={NO_VALUE} color="textMuted" />
        )}
      </View>
      <View
        style={[
          layoutStyles.row,
          styles.verdict,
          evaluation && !verdict && styles.incompleteVerdict,
        ]}
      >
        <View style={layoutStyles.fill}>
          {invalidPart && (
            <Caption
              align="right"
              numberOfLines={2}
            >{`Needs a size for ${invalidPart.name}`}</Caption>
          )}
          {evaluation && (
            <>
              <Caption align="right">
                {verdict
                  ? formatMargin(verdict, stack.decimals)
                  : `${evaluation.unmeasuredParts.length} not measured`}
              </Caption>
              <Caption align="right">{`${evaluation.atNominalCount} of ${parts.length} at nominal`}</Caption>
            </>
          )}
        </View>
        {evaluation && <BuildBadge verdict={verdict} />}
      </View>
    </View>
  );
}
