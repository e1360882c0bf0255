import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { View, type VirtualizedList } from 'react-native';

import { useServices, useStackActions } from '../../services/services-context';
import type { Part, StackRecord } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { describeDirection, PartLabel } from '../result/PartLabel';
import { Button } from '../ui/Button';
import { CardRow, getRowPosition } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PageList } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { announceMessage } from '../ui/announcements';
import { layoutStyles } from '../ui/layout-styles';
import { useCloseScreen } from '../ui/navigation-hooks';
import { RADIUS, SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/theme-context';
import { RepeatButton } from './RepeatButton';

interface ReorderRowProps {
  part: Part;
  partCount: number;
  decimals: number;
  isSelected: boolean;
  onSelect: (partId: string) => void;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  selectedRow: { backgroundColor: colors.controlBackground },
  moveButton: {
    minWidth: 72,
    minHeight: 48,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
}));

function usePartMover(partCount: number): (part: Part, offset: number) => void {
  const { playHapticTick } = useServices();
  const { movePart } = useStackActions();
  return (part, offset) => {
    const position = part.position + offset;
    if (position < 0 || position >= partCount) return;
    playHapticTick();
    void movePart(part.stackId, part.id, offset);
    announceMessage(`${part.name} is now ${position + 1} of ${partCount}`);
  };
}

const ReorderRow = memo(function ReorderRow({
  part,
  partCount,
  decimals,
  isSelected,
  onSelect,
}: ReorderRowProps): ReactElement {
  const styles = useStyles();
  const movePart = usePartMover(partCount);
  return (
    <CardRow {...getRowPosition(part.position, partCount)}>
      <Touchable
        role="radio"
        aria-label={`${part.name}, ${part.position + 1} of ${partCount}`}
        aria-checked={isSelected}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          movePart(part, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => onSelect(part.id)}
        style={[layoutStyles.row, styles.row, isSelected && styles.selectedRow]}
      >
        <PartLabel direction={part.direction}>
          <Text weight="medium">{part.name}</Text>
          <Caption>{`${describeDirection(part)} · ${formatEntered(part.nominal, decimals)}`}</Caption>
        </PartLabel>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textMuted'}
          size={22}
        />
      </Touchable>
    </CardRow>
  );
});

/** The buttons are in the footer, so that they stay under the finger while the part moves. */
export function ReorderScreen({ record: { stack, parts } }: { record: StackRecord }): ReactElement {
  const styles = useStyles();
  const closeScreen = useCloseScreen();
  const movePart = usePartMover(parts.length);
  const listRef = useRef<VirtualizedList<Part>>(null);
  const [selectedPartId, setSelectedPartId] = useState<string | null>(null);
  const selectedPart = parts.find(({ id }) => id === selectedPartId);
  const selectedIndex = selectedPart?.position;

  useEffect(() => {
    if (selectedIndex !== undefined)
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  const footer = (
    <View style={layoutStyles.row}>
      <RepeatButton
        icon="arrow-up"
        label="Move up"
        disabled={!selectedPart || selectedIndex === 0}
        onStep={() => selectedPart && movePart(selectedPart, -1)}
        style={styles.moveButton}
      />
      <RepeatButton
        icon="arrow-down"
        label="Move down"
        disabled={!selectedPart || selectedIndex === parts.length - 1}
        onStep={() => selectedPart && movePart(selectedPart, 1)}
        style={styles.moveButton}
      />
      <Button variant="primary" label="Done" onPress={closeScreen} style={layoutStyles.fill} />
    </View>
  );

  return (
    <Screen footer={footer}>
      <PageList
        ref={listRef}
        data={parts}
        keyExtractor={({ id }) => id}
        initialNumToRender={12}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item }) => (
          <ReorderRow
            part={item}
            partCount={parts.length}
            decimals={stack.decimals}
            isSelected={item === selectedPart}
            onSelect={setSelectedPartId}
          />
        )}
        ListHeaderComponent={
          <Caption>
            Select a part, then move it with the arrows. The order changes the loop diagram and the
            build form, not the result.
          </Caption>
        }
      />
    </Screen>
  );
}
