import { type ReactElement, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { View } from 'react-native';

import { useStackActions } from '../../services/services-context';
import type { StackRecord } from '../../types/model';
import { analyzeStack } from '../../utils/analyze-stack';
import { computeRejectRate, getTotalPpm } from '../../utils/reject-rate';
import { describeVerdicts } from '../result/VerdictBadge';
import { Screen } from '../ui/Screen';
import { useChangeAnnouncement } from '../ui/announcements';
import { layoutStyles } from '../ui/layout-styles';
import { CompactResult } from './CompactResult';
import { LoopFooter } from './LoopFooter';
import { LoopHeader } from './LoopHeader';
import { LoopMenu } from './LoopMenu';
import { PartList } from './PartList';
import { DEFAULT_STEP_SIZES, PartsHeader } from './PartsHeader';
import { ResultPanel } from './ResultPanel';

/** The compact result appears when this fraction of the panel, with its bar, has scrolled away. */
const PIN_SCROLL_FRACTION = 0.5;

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
  const footer = useMemo(
    () => <LoopFooter stackId={stack.id} partCount={parts.length} />,
    [stack.id, parts.length],
  );

  useChangeAnnouncement(analysis && describeVerdicts(analysis));
  // Leaving the stack clears its undo history.
  useEffect(() => clearHistory, [clearHistory]);

  const listHeader = (
    <>
      <View
        onLayout={({ nativeEvent }) => {
          panelHeight.current = nativeEvent.layout.height;
        }}
      >
        <ResultPanel stack={stack} parts={parts} analysis={analysis} rejectPpm={rejectPpm} />
      </View>
      {analysis && (
        <PartsHeader
          partCount={parts.length}
          stepSize={stepSize}
          onStepSizeChange={setChosenStepSize}
        />
      )}
    </>
  );

  return (
    <>
      <LoopHeader stackId={stack.id} title={stack.name} onToggleMenu={toggleMenu} />
      <View aria-hidden={isMenuOpen} style={layoutStyles.fill}>
        <Screen footer={footer}>
          <PartList
            parts={parts}
            decimals={stack.decimals}
            stepSize={stepSize}
            header={listHeader}
            isHeaderScrolledAway={isResultPinned}
            onScroll={({ nativeEvent }) =>
              setIsResultPinned(
                nativeEvent.contentOffset.y > panelHeight.current * PIN_SCROLL_FRACTION,
              )
            }
          />
          {isResultPinned && analysis && <CompactResult stack={stack} analysis={analysis} />}
        </Screen>
      </View>
      {isMenuOpen && <LoopMenu summary={record} onClose={toggleMenu} />}
    </>
  );
}
