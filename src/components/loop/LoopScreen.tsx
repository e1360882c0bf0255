import { memo, type ReactElement, useEffect, useReducer } from 'react';
import { View } from 'react-native';

import { useStackActions } from '../../services/services-context';
import type { StackSummary, Unit } from '../../types/model';
import { Screen } from '../ui/Screen';
import { layoutStyles } from '../ui/layout-styles';
import { LoopFooter } from './LoopFooter';
import { LoopHeader } from './LoopHeader';
import { LoopMenu } from './LoopMenu';
import { PartList } from './PartList';
import { LoopResultProvider } from './loop-context';

interface LoopBodyProps {
  stackId: string;
  unit: Unit;
  partCount: number;
}

const LoopBody = memo(function LoopBody({ stackId, unit, partCount }: LoopBodyProps): ReactElement {
  return (
    <Screen footer={<LoopFooter stackId={stackId} partCount={partCount} />}>
      <PartList stackId={stackId} unit={unit} />
    </Screen>
  );
});

export function LoopScreen({ summary }: { summary: StackSummary }): ReactElement {
  const { stack, parts } = summary;
  const { clearHistory } = useStackActions();
  const [isMenuOpen, toggleMenu] = useReducer((isOpen: boolean) => !isOpen, false);

  // Leaving the stack clears its undo history.
  useEffect(() => clearHistory, [clearHistory]);

  return (
    <LoopResultProvider stack={stack} parts={parts}>
      <LoopHeader stackId={stack.id} title={stack.name} onToggleMenu={toggleMenu} />
      <View aria-hidden={isMenuOpen} style={layoutStyles.fill}>
        <LoopBody stackId={stack.id} unit={stack.unit} partCount={parts.length} />
      </View>
      {isMenuOpen && <LoopMenu summary={summary} onClose={toggleMenu} />}
    </LoopResultProvider>
  );
}
