import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_PART_COUNT } from '../../utils/limits';
import { getStackPath } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';

interface LoopFooterProps {
  stackId: string;
  partCount: number;
}

export function LoopFooter({ stackId, partCount }: LoopFooterProps): ReactElement {
  const isFull = partCount >= MAX_PART_COUNT;
  return (
    <>
      {isFull && <Caption align="center">{`A stack holds up to ${MAX_PART_COUNT} parts.`}</Caption>}
      <View style={layoutStyles.wrappingRow}>
        <Button
          variant="primary"
          icon="plus"
          label="Add part"
          disabled={isFull}
          onPress={() => router.navigate(getStackPath(stackId, 'parts/new'))}
          style={layoutStyles.grow}
        />
        <Button
          label="Allocate"
          onPress={() => router.navigate(getStackPath(stackId, 'allocation'))}
          style={layoutStyles.grow}
        />
        <Button
          label="Builds"
          onPress={() => router.navigate(getStackPath(stackId, 'builds'))}
          style={layoutStyles.grow}
        />
      </View>
    </>
  );
}
