import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useStackState } from '../../services/services-context';
import { findEntry } from '../../services/store/stack-state';
import type { Unit } from '../../types/model';
import { formatShare } from '../../utils/format-number';
import { getRowPosition } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PageList } from '../ui/PageScroll';
import { CompactResult } from './CompactResult';
import { PartRow } from './PartRow';
import { DEFAULT_STEP_SIZES, PartsHeader } from './PartsHeader';
import { ResultPanel } from './ResultPanel';
import { useLoopResult } from './loop-context';

interface PartListProps {
  stackId: string;
  unit: Unit;
}

/** The compact result appears when this fraction of the panel, with its bar, has scrolled away. */
const PIN_SCROLL_FRACTION = 0.5;

/** Keeps a stepper under the finger when its edit changes the hidden panel's height. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

const styles = StyleSheet.create({ header: { paddingBottom: 0 } });

function PartRowAtIndex({
  index,
  stepSize,
}: {
  index: number;
  stepSize: number;
}): ReactElement | null {
  const { stack, contributions } = useLoopResult();
  const contribution = contributions[index];
  if (!contribution) return null;
  return (
    <PartRow
      part={contribution.part}
      shareText={formatShare(contribution.share)}
      decimals={stack.decimals}
      stepSize={stepSize}
      {...getRowPosition(index, contributions.length)}
    />
  );
}

/** The result panel and the parts. It re-renders only when the set or order of parts changes. */
export function PartList({ stackId, unit }: PartListProps): ReactElement {
  const partIds = useStackState(
    useShallow(({ stacks }) => findEntry(stacks, stackId)?.parts.map(({ id }) => id) ?? []),
  );
  const [chosenStepSize, setChosenStepSize] = useState<number | null>(null);
  const [isResultPinned, setIsResultPinned] = useState(false);
  const panelHeight = useRef(Infinity);
  const stepSize = chosenStepSize ?? DEFAULT_STEP_SIZES[unit];

  const header = (
    <>
      <View
        onLayout={({ nativeEvent }) => {
          panelHeight.current = nativeEvent.layout.height;
        }}
      >
        <ResultPanel />
      </View>
      {partIds.length > 0 && (
        <PartsHeader
          partCount={partIds.length}
          stepSize={stepSize}
          onStepSizeChange={setChosenStepSize}
        />
      )}
    </>
  );

  return (
    <>
      <PageList
        data={partIds}
        keyExtractor={(partId) => partId}
        renderItem={({ index }) => <PartRowAtIndex index={index} stepSize={stepSize} />}
        initialNumToRender={3}
        maintainVisibleContentPosition={isResultPinned ? SCROLL_ANCHOR : undefined}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsResultPinned(nativeEvent.contentOffset.y > panelHeight.current * PIN_SCROLL_FRACTION)
        }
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
      {isResultPinned && <CompactResult />}
    </>
  );
}
