import { createContext, type ReactElement, use, useCallback, useMemo } from 'react';
import { type ListRenderItemInfo, StyleSheet } from 'react-native';

import type { Part } from '../../types/model';
import { computeContributions } from '../../utils/contributions';
import { formatShare } from '../../utils/format-number';
import { getRowPosition } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PageList, type PageListProps } from '../ui/PageScroll';
import { PartRow, type PartRowProps } from './PartRow';

interface PartListProps extends Pick<PageListProps<Part>, 'onScroll'> {
  parts: Part[];
  decimals: number;
  stepSize: number;
  header: ReactElement;
  isHeaderScrolledAway: boolean;
}

/** Keeps a stepper under the finger when its edit changes the hidden header's height. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/** Every edit changes every share. Passing them outside `data` leaves the list's cells alone. */
const SharesContext = createContext<number[]>([]);

const styles = StyleSheet.create({ header: { paddingBottom: 0 } });

function PartRowWithShare(props: Omit<PartRowProps, 'shareText'>): ReactElement {
  const share = use(SharesContext)[props.part.position] ?? 0;
  return <PartRow {...props} shareText={formatShare(share)} />;
}

export function PartList({
  parts,
  decimals,
  stepSize,
  header,
  isHeaderScrolledAway,
  onScroll,
}: PartListProps): ReactElement {
  const partCount = parts.length;
  const shares = useMemo(
    () => computeContributions(parts, 'worstCase').map(({ share }) => share),
    [parts],
  );
  const renderPart = useCallback(
    ({ item, index }: ListRenderItemInfo<Part>) => (
      <PartRowWithShare
        part={item}
        decimals={decimals}
        stepSize={stepSize}
        {...getRowPosition(index, partCount)}
      />
    ),
    [decimals, stepSize, partCount],
  );
  return (
    <SharesContext value={shares}>
      <PageList
        data={parts}
        keyExtractor={({ id }) => id}
        renderItem={renderPart}
        initialNumToRender={4}
        maintainVisibleContentPosition={isHeaderScrolledAway ? SCROLL_ANCHOR : undefined}
        scrollEventThrottle={16}
        onScroll={onScroll}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            picture="vector-polyline-plus"
            title="Add the first part of the loop"
            message="Start at one side of the gap and go from part to part until you reach the other."
          />
        }
      />
    </SharesContext>
  );
}
