import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { METHODS } from '../../utils/analyze-stack';
import { findLoosening } from '../../utils/design-checks';
import { formatMargin, METHOD_NAMES } from '../../utils/format-result';
import { getAllocationPath, getStackPath } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';

interface MarginCardProps extends StackSummary {
  analysis: StackAnalysis;
}

/** Shown when both methods pass. */
export function MarginCard({ stack, parts, analysis }: MarginCardProps): ReactElement {
  const loosening = findLoosening(stack, parts);
  const path = loosening
    ? getAllocationPath(stack.id, loosening)
    : getStackPath(stack.id, 'allocation');
  return (
    <Card>
      <View>
        <Heading>Both methods pass</Heading>
        <Caption>
          {loosening
            ? 'Each span’s half can grow by its margin before it fails.'
            : 'There is no room to loosen the open parts together and still pass both.'}
        </Caption>
      </View>
      <View style={layoutStyles.compactColumn}>
        {METHODS.map((method) => (
          <View key={method} accessible style={layoutStyles.spreadRow}>
            <Text>{METHOD_NAMES[method]}</Text>
            <Text weight="semibold" color="pass">
              {formatMargin(analysis.results[method], stack.decimals)}
            </Text>
          </View>
        ))}
      </View>
      <Button
        label={loosening ? 'Loosen in Allocation' : 'Open Allocation'}
        onPress={() => router.navigate(path)}
      />
    </Card>
  );
}
