import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackSummary } from '../../types/model';
import { formatEntered, formatNonZero } from '../../utils/format-number';
import { layOutLoop } from '../../utils/loop-layout';
import { getPartPath } from '../../utils/routes';
import { describeDirection, DIRECTION_TONES, formatSensitivitySuffix } from '../result/PartLabel';
import { Card } from '../ui/Card';
import { Caption, Heading } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING, TOUCH_TARGET_SIZE } from '../ui/theme';
import { LoopArrowRow } from './LoopArrowRow';

interface LoopDiagramCardProps extends StackSummary {
  nominalGap: number;
}

const styles = StyleSheet.create({
  diagram: { marginTop: -SPACING.md, marginHorizontal: SPACING.xs },
  gapRow: { minHeight: TOUCH_TARGET_SIZE },
});

/** The parts as head-to-tail arrows that close on the gap. */
export function LoopDiagramCard({ stack, parts, nominalGap }: LoopDiagramCardProps): ReactElement {
  const { partArrows, gapArrow } = layOutLoop(parts);
  const isInterference = nominalGap < 0;
  const gapColor = isInterference ? 'warning' : 'text';
  return (
    <Card>
      <View style={layoutStyles.spreadRow}>
        <Heading>Loop diagram</Heading>
        <Caption>Not to scale</Caption>
      </View>
      <View style={styles.diagram}>
        {partArrows.map(({ part, ...arrow }, index) => {
          const nominal = formatEntered(part.nominal, stack.decimals);
          return (
            <Touchable
              key={part.id}
              aria-label={`${index + 1} of ${parts.length}: ${part.name}, ${describeDirection(part)}, ${nominal}`}
              accessibilityHint="Edits the part"
              onPress={() => router.navigate(getPartPath(stack.id, part.id))}
            >
              <LoopArrowRow
                arrow={arrow}
                connector={index === 0 ? undefined : arrow.tail}
                origin={gapArrow.tail}
                color={DIRECTION_TONES[part.direction]}
                shape="arrow"
              >
                {`${part.name} `}
                <Caption
                  weight="semibold"
                  color="text"
                >{`${nominal}${formatSensitivitySuffix(part)}`}</Caption>
              </LoopArrowRow>
            </Touchable>
          );
        })}
        <View accessible style={styles.gapRow}>
          <LoopArrowRow
            arrow={gapArrow}
            connector={gapArrow.head}
            origin={gapArrow.tail}
            color={gapColor}
            shape="dimension"
          >
            <Caption weight="semibold" color={gapColor}>
              {`Gap ${formatNonZero(nominalGap, stack.decimals)}${isInterference ? ', an interference' : ''}`}
            </Caption>
          </LoopArrowRow>
        </View>
      </View>
      <Caption>
        Arrows to the right widen the gap, and arrows to the left narrow it. Tap a part to edit it.
      </Caption>
    </Card>
  );
}
