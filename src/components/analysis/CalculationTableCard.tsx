import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { computeCalculationRow, type CalculationRow } from '../../utils/contributions';
import { countDecimals, formatEntered, formatFixed } from '../../utils/format-number';
import { formatSensitivitySuffix } from '../result/PartLabel';
import { Card } from '../ui/Card';
import { Caption, Heading } from '../ui/Text';
import { LIMITED_FONT_SCALE } from '../ui/font-scale';
import { layoutStyles } from '../ui/layout-styles';
import { FIGURE_WIDTH_EM, SPACING, TEXT_VARIANTS } from '../ui/theme';
import { createThemedStyles } from '../ui/theme-context';

interface CalculationTableCardProps extends StackSummary {
  analysis: StackAnalysis;
}

interface TableRowProps {
  name: string;
  cells: string[];
  columnLengths: number[];
  kind: 'header' | 'part' | 'sum';
}

const COLUMN_NAMES = ['Midpoint', 'Half', 'σ'];
const MIN_NAME_WIDTH = 64;
/** σ is irrational, so it gets extra digits for the sum of squares to be checked by hand. */
const SIGMA_EXTRA_DECIMALS = 2;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  header: { paddingTop: 0 },
  part: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  sum: { borderTopWidth: 1, borderColor: colors.textMuted },
  cells: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    marginLeft: 'auto',
  },
}));

/** The figures move under the name when they do not fit beside it. */
function TableRow({ name, cells, columnLengths, kind }: TableRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const figureWidth =
    FIGURE_WIDTH_EM * TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, LIMITED_FONT_SCALE);
  const color = kind === 'header' ? 'textMuted' : 'text';
  const weight = kind === 'sum' ? 'semibold' : 'regular';
  const cellDescriptions = cells.map((cell, index) => `${COLUMN_NAMES[index]} ${cell}`);
  return (
    <View
      accessible
      role="img"
      aria-hidden={kind === 'header'}
      aria-label={[name, ...cellDescriptions].join(', ')}
      style={[styles.row, styles[kind]]}
    >
      <Caption
        color={color}
        weight={weight}
        style={[layoutStyles.grow, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
      >
        {name}
      </Caption>
      <View style={styles.cells}>
        {cells.map((cell, index) => (
          <Caption
            key={COLUMN_NAMES[index]}
            color={color}
            weight={weight}
            align="right"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={{ minWidth: (columnLengths[index] ?? 0) * figureWidth }}
          >
            {cell}
          </Caption>
        ))}
      </View>
    </View>
  );
}

/** Each part's effect on the gap and the sums, with enough digits to check them by hand. */
export function CalculationTableCard({
  stack,
  parts,
  analysis,
}: CalculationTableCardProps): ReactElement {
  const partRows = parts.map((part) => ({ part, values: computeCalculationRow([part]) }));
  const getColumnDecimals = (column: keyof CalculationRow): number =>
    Math.max(stack.decimals, ...partRows.map(({ values }) => countDecimals(values[column])));
  const midpointDecimals = getColumnDecimals('midpoint');
  const halfDecimals = getColumnDecimals('halfTolerance');
  const sigmaDecimals = halfDecimals + SIGMA_EXTRA_DECIMALS;
  const formatCells = ({ midpoint, halfTolerance, sigma }: CalculationRow): string[] => [
    `${midpoint > 0 ? '+' : ''}${formatFixed(midpoint, midpointDecimals)}`,
    formatFixed(halfTolerance, halfDecimals),
    formatFixed(sigma, sigmaDecimals),
  ];
  const rows: (Omit<TableRowProps, 'columnLengths'> & { id: string })[] = [
    { id: 'header', kind: 'header', name: 'Part', cells: COLUMN_NAMES },
    ...partRows.map(({ part, values }) => ({
      id: part.id,
      kind: 'part' as const,
      name: `${part.name}${formatSensitivitySuffix(part)}${part.distribution === 'uniform' ? ' (uniform)' : ''}`,
      cells: formatCells(values),
    })),
    { id: 'sum', kind: 'sum', name: 'Gap', cells: formatCells(computeCalculationRow(parts)) },
  ];
  const columnLengths = COLUMN_NAMES.map((_, index) =>
    Math.max(...rows.map(({ cells }) => cells[index]?.length ?? 0)),
  );
  const rssProduct = `${formatEntered(stack.kFactor)} × ${formatFixed(analysis.sigma, sigmaDecimals)} = ${formatFixed(analysis.rssHalf, halfDecimals)}`;
  const hasSensitivity = parts.some((part) => part.sensitivity !== 1);

  return (
    <Card>
      <View style={layoutStyles.spreadRow}>
        <Heading>Working</Heading>
        <Caption>{stack.unit}</Caption>
      </View>
      <View>
        {rows.map(({ id, ...row }) => (
          <TableRow key={id} columnLengths={columnLengths} {...row} />
        ))}
      </View>

      <View style={layoutStyles.compactColumn}>
        <Caption>
          Midpoints add up to the mean gap, and half tolerances to the worst-case half.
        </Caption>
        <Caption>
          σ is the half ÷ 3 for a normal part, and the half ÷ √3 for a uniform one. The gap’s σ is
          the root of the sum of their squares.
        </Caption>
        {hasSensitivity && (
          <Caption>Each row is already multiplied by its part’s sensitivity.</Caption>
        )}
        <Caption color="text">{`RSS half = k × σ = ${rssProduct}`}</Caption>
      </View>
    </Card>
  );
}
