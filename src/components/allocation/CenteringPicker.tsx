import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { NominalMove } from '../../utils/centering';
import { formatEntered, formatNonZero } from '../../utils/format-number';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';

interface CenteringPickerProps {
  moves: NominalMove[];
  selectedPartId: string | undefined;
  offCenterLoss: number;
  decimals: number;
  onSelect: (partId: string | undefined) => void;
}

function describeMove({ part, nominal }: NominalMove, decimals: number): string {
  return `${formatEntered(part.nominal, decimals)} to ${formatEntered(nominal, decimals)}`;
}

/** Chooses the part whose nominal centres the gap. Centring is off until one is chosen. */
export function CenteringPicker({
  moves,
  selectedPartId,
  offCenterLoss,
  decimals,
  onSelect,
}: CenteringPickerProps): ReactElement | null {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedMove = moves.find(({ part }) => part.id === selectedPartId);

  function handleSelect(partId: string | undefined): void {
    onSelect(partId);
    setIsChoosing(false);
  }

  if (moves.length === 0) {
    return offCenterLoss > 0 ? (
      <Caption>No open part’s nominal can move to centre the gap.</Caption>
    ) : null;
  }
  if (isChoosing) {
    return (
      <>
        <Divider />
        <Caption>Move the nominal of</Caption>
        <View role="radiogroup" aria-label="Part that centres the gap">
          {moves.map((move) => (
            <ChoiceRow
              key={move.part.id}
              role="radio"
              label={move.part.name}
              detail={describeMove(move, decimals)}
              isChecked={move === selectedMove}
              onPress={() => handleSelect(move.part.id)}
            />
          ))}
          <ChoiceRow
            role="radio"
            label="Don’t centre"
            isChecked={!selectedMove}
            onPress={() => handleSelect(undefined)}
          />
        </View>
      </>
    );
  }
  if (!selectedMove) {
    return (
      <Button
        label={`Centre the gap to gain ${formatNonZero(offCenterLoss, decimals)}`}
        onPress={() => setIsChoosing(true)}
      />
    );
  }
  return (
    <>
      <Divider />
      <View style={layoutStyles.row}>
        <View accessible style={layoutStyles.fill}>
          <Text weight="medium">{`Centred by ${selectedMove.part.name}`}</Text>
          <Caption>{`Nominal ${describeMove(selectedMove, decimals)}`}</Caption>
        </View>
        <Button
          isCompact
          label="Change"
          aria-label="Change centring"
          onPress={() => setIsChoosing(true)}
        />
      </View>
    </>
  );
}
