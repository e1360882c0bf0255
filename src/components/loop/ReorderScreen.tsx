import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices, useStackActions } from '../../services/services-context';
import type { Part, StackRecord } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { describeDirection, PartLabel } from '../result/PartLabel';
import { Button } from '../ui/Button';
import { CardRow, getRowPosition } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PageList } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { announceMessage } from '../ui/announcements';
import { useCloseScreen } from '../ui/navigation-hooks';
import { SPACING } from '../ui/theme';

interface ReorderRowProps {
  part: Part;
  partCount: number;
  decimals: number;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
});

const ReorderRow = memo(function ReorderRow({
  part,
  partCount,
  decimals,
}: ReorderRowProps): ReactElement {
  const { playHapticTick } = useServices();
  const { movePart } = useStackActions();
  const position = getRowPosition(part.position, partCount);

  function handleMove(offset: number): void {
    playHapticTick();
    void movePart(part.stackId, part.id, offset);
    announceMessage(`${part.name} is now ${part.position + offset + 1} of ${partCount}`);
  }

  return (
    <CardRow {...position}>
      <View style={styles.row}>
        <PartLabel direction={part.direction}>
          <Text weight="medium">{part.name}</Text>
          <Caption>{`${describeDirection(part)} · ${formatEntered(part.nominal, decimals)}`}</Caption>
        </PartLabel>
        <IconButton
          icon="arrow-up"
          label={`Move ${part.name} up`}
          disabled={position.isFirst}
          onPress={() => handleMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${part.name} down`}
          disabled={position.isLast}
          onPress={() => handleMove(1)}
        />
      </View>
    </CardRow>
  );
});

export function ReorderScreen({ record: { stack, parts } }: { record: StackRecord }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen footer={<Button variant="primary" label="Done" onPress={closeScreen} />}>
      <PageList
        data={parts}
        keyExtractor={({ id }) => id}
        initialNumToRender={12}
        renderItem={({ item }) => (
          <ReorderRow part={item} partCount={parts.length} decimals={stack.decimals} />
        )}
        ListHeaderComponent={
          <Caption>
            List the parts in the order that they touch. The order changes the loop diagram and the
            build form, not the result.
          </Caption>
        }
      />
    </Screen>
  );
}
