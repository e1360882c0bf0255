import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Method } from '../../types/analysis';
import type { Part } from '../../types/model';
import { toPercentage } from '../../utils/chart-layout';
import { rankContributions } from '../../utils/contributions';
import { formatShare } from '../../utils/format-number';
import { METHOD_SEGMENTS } from '../result/method-segments';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Caption, Heading, Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/font-scale';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/theme-context';

const COLLAPSED_ROW_COUNT = 10;

const SHARE_DESCRIPTIONS: Record<Method, string> = {
  worstCase: 'Share of the worst-case span.',
  rss: 'Share of the variance.',
};

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { width: '42%' },
  fullWidthName: { width: '100%' },
  share: { flexGrow: 1, flexBasis: '50%', paddingLeft: SPACING.sm },
  bar: { height: 14, minWidth: 2, borderRadius: 4, backgroundColor: colors.accent },
  lockedBar: { backgroundColor: colors.textMuted },
  // Invisible, and as wide as the widest share at any text size, so that all bars have one scale.
  shareSpacer: { height: 0, opacity: 0 },
}));

export function ContributionsCard({ parts }: { parts: Part[] }): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const [method, setMethod] = useState<Method>('worstCase');
  const [isExpanded, setIsExpanded] = useState(false);
  const contributions = rankContributions(parts, method);
  const largestShare = contributions[0]?.share ?? 0;
  const visibleContributions = isExpanded
    ? contributions
    : contributions.slice(0, COLLAPSED_ROW_COUNT);
  const hasLockedPart = visibleContributions.some(({ part }) => part.locked);

  if (largestShare === 0) {
    return (
      <Card>
        <Heading>What drives the variation</Heading>
        <Caption>No part has a tolerance, so nothing varies.</Caption>
      </Card>
    );
  }
  return (
    <Card>
      <Heading>What drives the variation</Heading>
      <SegmentedControl
        label="Share by"
        labelPosition="hidden"
        segments={METHOD_SEGMENTS}
        value={method}
        onChange={setMethod}
      />
      <View style={styles.rows}>
        {visibleContributions.map(({ part, share }) => (
          <View
            key={part.id}
            accessible
            role="img"
            aria-label={`${part.name}, ${formatShare(share)}${part.locked ? ', locked' : ''}`}
            style={styles.row}
          >
            <Text style={isTextLarge ? styles.fullWidthName : styles.name}>{part.name}</Text>
            <View style={[layoutStyles.row, styles.share]}>
              <View style={layoutStyles.fill}>
                <View
                  style={[
                    styles.bar,
                    part.locked && styles.lockedBar,
                    { width: toPercentage(share / largestShare) },
                  ]}
                />
              </View>
              <View>
                <Text weight="medium" style={styles.shareSpacer}>
                  {formatShare(largestShare)}
                </Text>
                <Text weight="medium" align="right">
                  {formatShare(share)}
                </Text>
              </View>
            </View>
          </View>
        ))}
      </View>
      <Caption>{`${SHARE_DESCRIPTIONS[method]}${hasLockedPart ? ' Grey parts are locked.' : ''}`}</Caption>
      {parts.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          isCompact
          label={
            isExpanded ? `Show the top ${COLLAPSED_ROW_COUNT}` : `Show all ${parts.length} parts`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
