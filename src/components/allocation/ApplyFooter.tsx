import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackSummary } from '../../types/model';
import { analyzeStack, METHODS } from '../../utils/analyze-stack';
import { describeVerdicts, MethodBadge } from '../result/VerdictBadge';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { useCloseScreen } from '../ui/navigation-hooks';

interface ApplyFooterProps {
  /** If given, its verdicts stay beside Apply while the full preview is scrolled away. */
  outcome?: StackSummary | null;
  /** Absent if there is nothing to apply. */
  onApply?: () => void;
  isApplying?: boolean;
}

const styles = StyleSheet.create({ apply: { flexGrow: 3 } });

export function ApplyFooter({
  outcome,
  onApply,
  isApplying = false,
}: ApplyFooterProps): ReactElement {
  const closeScreen = useCloseScreen();
  const analysis = outcome && analyzeStack(outcome.stack, outcome.parts);
  return (
    <>
      {analysis && (
        <View accessible role="img" aria-label={`After applying: ${describeVerdicts(analysis)}`}>
          <View aria-hidden style={layoutStyles.row}>
            <Caption style={layoutStyles.fill}>With these tolerances</Caption>
            {METHODS.map((method) => (
              <MethodBadge key={method} method={method} passes={analysis.results[method].passes} />
            ))}
          </View>
        </View>
      )}
      <View style={layoutStyles.wrappingRow}>
        <Button
          label="Cancel"
          disabled={isApplying}
          onPress={closeScreen}
          style={layoutStyles.grow}
        />
        <Button
          variant="primary"
          label="Apply"
          disabled={!onApply || isApplying}
          onPress={onApply}
          style={styles.apply}
        />
      </View>
    </>
  );
}
