import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Part } from '../../types/model';
import { canMeasureNegative } from '../../utils/builds';
import { formatEntered } from '../../utils/format-number';
import { formatEnteredSpan } from '../../utils/format-result';
import { parseDecimal } from '../../utils/parse-decimal';
import { getPartLimits } from '../../utils/part-size';
import { formatSensitivitySuffix, PartLabel } from '../result/PartLabel';
import { CardRow } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { InputBox } from '../ui/InputBox';
import { SignButton } from '../ui/SignButton';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { FIGURE_WIDTH_EM, SPACING, TEXT_VARIANTS, TOUCH_TARGET_SIZE } from '../ui/theme';
import { useColors } from '../ui/theme-context';
import { useTextField } from '../ui/use-text-field';
import { getSizeKey } from './build-schema';
import { describeLimitExcess } from './build-text';

interface MeasureRowProps {
  part: Part;
  nextPart: Part | undefined;
  decimals: number;
}

const FIGURE_WIDTH = FIGURE_WIDTH_EM * TEXT_VARIANTS.heading.fontSize;
const MIN_VISIBLE_FIGURE_COUNT = 8;
const MIN_LABEL_WIDTH = 130;

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  field: { flexShrink: 1, maxWidth: '100%', marginLeft: 'auto' },
  input: { textAlign: 'right' },
});

export const MeasureRow = memo(function MeasureRow({
  part,
  nextPart,
  decimals,
}: MeasureRowProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { inputProps, errorMessage } = useTextField({
    name: `sizes.${getSizeKey(part)}`,
    nextName: nextPart && `sizes.${getSizeKey(nextPart)}`,
    isDecimal: true,
  });
  const parsed = parseDecimal(inputProps.value);
  const isAtNominal = parsed.ok && parsed.value === part.nominal;
  const excessText = parsed.ok ? describeLimitExcess(part, parsed.value, decimals) : null;
  const limitsText = formatEnteredSpan(getPartLimits(part), decimals);
  const statusText = excessText ?? (isAtNominal ? `${limitsText} · at nominal` : limitsText);
  const isSigned = canMeasureNegative(part);
  const figureCount = Math.max(
    MIN_VISIBLE_FIGURE_COUNT,
    formatEntered(part.nominal, decimals).length + 1,
  );
  const fieldWidth =
    figureCount * FIGURE_WIDTH * fontScale + 2 * SPACING.md + (isSigned ? TOUCH_TARGET_SIZE : 0);

  return (
    <CardRow isFirst={part.position === 0} isLast={!nextPart}>
      <View style={styles.row}>
        <View style={layoutStyles.wrappingRow}>
          <View
            style={[
              layoutStyles.grow,
              layoutStyles.shrink,
              { flexBasis: MIN_LABEL_WIDTH * fontScale },
            ]}
          >
            <PartLabel direction={part.direction}>
              <Text weight="medium">
                {part.name}
                <Caption>{formatSensitivitySuffix(part)}</Caption>
              </Text>
              <Caption color={excessText ? 'fail' : 'textMuted'}>{statusText}</Caption>
            </PartLabel>
          </View>
          <View style={[styles.field, { width: fieldWidth }]}>
            <InputBox
              {...inputProps}
              aria-label={`${part.name} measured size`}
              accessibilityHint={errorMessage ?? statusText}
              placeholder="—"
              leading={
                isSigned && (
                  <SignButton
                    fieldLabel={part.name}
                    text={inputProps.value}
                    onChangeText={inputProps.onChangeText}
                  />
                )
              }
              style={[styles.input, isAtNominal && { color: colors.textMuted }]}
            />
          </View>
        </View>
        <FieldError message={errorMessage} />
      </View>
    </CardRow>
  );
});
