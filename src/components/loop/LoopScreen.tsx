import { type ReactElement, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackActions } from '../../services/services-context';
import type { StackRecord } from '../../types/model';
import { analyzeStack } from '../../utils/analyze-stack';
import { computeContributions } from '../../utils/contributions';
import { formatShare } from '../../utils/format-number';
import { computeRejectRate, getTotalPpm } from '../../utils/reject-rate';
import { describeVerdicts } from '../result/VerdictBadge';
import { getRowPosition } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PageList } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { useChangeAnnouncement } from '../ui/announcements';
import { layoutStyles } from '../ui/layout-styles';
import { CompactResult } from './CompactResult';
import { LoopFooter } from './LoopFooter';
import { LoopHeader } from './LoopHeader';
import { LoopMenu } from './LoopMenu';
import { PartRow } from './PartRow';
import { DEFAULT_STEP_SIZES, PartsHeader } from './PartsHeader';
import { ResultPanel } from './ResultPanel';

/** The compact result appears when this fraction of the panel, with its bar, has scrolled away. */
const PIN_SCROLL_FRACTION = 0.5;

/** Keeps a stepper under the finger when its edit changes the panel's height. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

const styles = StyleSheet.create({ listHeader: { paddingBottom: 0 } });

export function LoopScreen({ record }: { record: StackRecord }): ReactElement {
  const { stack, parts } = record;
  const { clearHistory } = useStackActions();
  const [isMenuOpen, toggleMenu] = useReducer((isOpen: boolean) => !isOpen, false);
  const [chosenStepSize, setChosenStepSize] = useState<number | null>(null);
  const [isResultPinned, setIsResultPinned] = useState(false);
  const panelHeight = useRef(Infinity);
  const stepSize = chosenStepSize ?? DEFAULT_STEP_SIZES[stack.unit];
  const analysis = useMemo(() => analyzeStack(stack, parts), [stack, parts]);
  const rejectPpm = useMemo(() => getTotalPpm(computeRejectRate(stack, parts)), [stack, parts]);
  const contributions = useMemo(() => computeContributions(parts, 'worstCase'), [parts]);

  useChangeAnnouncement(analysis && describeVerdicts(analysis));
  // Leaving the stack clears its undo history.
  useEffect(() => clearHistory, [clearHistory]);

  return (
    <>
      <LoopHeader stackId={stack.id} title={stack.name} onToggleMenu={toggleMenu} />
      <View aria-hidden={isMenuOpen} style={layoutStyles.fill}>
        <Screen footer={<LoopFooter stackId={stack.id} partCount={parts.length} />}>
          <PageList
            data={contributions}
            keyExtractor={({ part }) => part.id}
            renderItem={({ item: { part, share }, index }) => (
              <PartRow
                part={part}
                shareText={formatShare(share)}
                decimals={stack.decimals}
                stepSize={stepSize}
                {...getRowPosition(index, parts.length)}
              />
            )}
            initialNumToRender={4}
            maintainVisibleContentPosition={analysis ? SCROLL_ANCHOR : undefined}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              setIsResultPinned(
                nativeEvent.contentOffset.y > panelHeight.current * PIN_SCROLL_FRACTION,
              )
            }
            ListHeaderComponentStyle={styles.listHeader}
            ListHeaderComponent={
              <>
                <View
                  onLayout={({ nativeEvent }) => {
                    panelHeight.current = nativeEvent.layout.height;
                  }}
                >
                  <ResultPanel
                    stack={stack}
                    parts={parts}
                    analysis={analysis}
                    rejectPpm={rejectPpm}
                  />
                </View>
                {analysis && (
                  <PartsHeader
                    partCount={parts.length}
                    stepSize={stepSize}
                    onStepSizeChange={setChosenStepSize}
                  />
                )}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                picture="vector-polyline-plus"
                title="Add the first part of the loop"
                message="Start at one side of the gap and go from part to part until you reach the other."
              />
            }
          />
          {isResultPinned && analysis && <CompactResult stack={stack} analysis={analysis} />}
        </Screen>
      </View>
      {isMenuOpen && <LoopMenu summary={record} onClose={toggleMenu} />}
    </>
  );
}
