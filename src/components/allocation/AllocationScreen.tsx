import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AllocationOptions, AllocationRule } from '../../types/allocation';
import type { Part, StackRecord } from '../../types/model';
import { allocateTolerances, applyProposals } from '../../utils/allocate-tolerances';
import { listAllocationCenteringMoves } from '../../utils/centering';
import { parseMethodParameter } from '../../utils/routes';
import { LockButton } from '../result/LockButton';
import { NoPartsScreen } from '../result/NoPartsScreen';
import { METHOD_SEGMENTS } from '../result/method-segments';
import { Card, getRowPosition } from '../ui/Card';
import { PageList } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { SPACING } from '../ui/theme';
import { ApplyFooter } from './ApplyFooter';
import { BlockedNotice } from './BlockedNotice';
import { BudgetCard } from './BudgetCard';
import { CenteringPicker } from './CenteringPicker';
import { OutcomePreview } from './OutcomePreview';
import { PartChangeRow } from './PartChangeRow';
import { useOutcomeApply } from './use-outcome-apply';

interface AllocationScreenProps {
  record: StackRecord;
  /** The initial options, as the route's query gives them. */
  query: Partial<Record<keyof AllocationOptions, string>>;
}

const RULE_SEGMENTS: Segment<AllocationRule>[] = [
  { value: 'equal', label: 'Equal split' },
  { value: 'proportional', label: 'Proportional' },
];

const styles = StyleSheet.create({ options: { paddingVertical: SPACING.md, gap: SPACING.sm } });

export function AllocationScreen({ record, query }: AllocationScreenProps): ReactElement {
  const { reviewedRecord, isApplying, applyOutcome } = useOutcomeApply(record);
  const [options, setOptions] = useState<AllocationOptions>({
    method: parseMethodParameter(query.method),
    rule: query.rule === 'proportional' ? 'proportional' : 'equal',
    centeringPartId: query.centeringPartId,
  });
  // Locks changed here are written by Apply, so that Cancel changes nothing.
  const [draftLocks, setDraftLocks] = useState<Record<string, boolean>>({});

  const { stack } = reviewedRecord;
  const parts = reviewedRecord.parts.map((part): Part => {
    const locked = draftLocks[part.id] ?? part.locked;
    return locked === part.locked ? part : { ...part, locked };
  });
  const allocation = allocateTolerances(stack, parts, options);
  if (allocation.status === 'noParts') {
    return (
      <NoPartsScreen
        stackId={stack.id}
        message="Allocation shares the allowed gap among the parts. Add them first."
        footer={<ApplyFooter />}
      />
    );
  }

  const outcome =
    allocation.status === 'ready'
      ? { stack, parts: applyProposals(parts, allocation.proposals) }
      : null;
  const centeringMoves = listAllocationCenteringMoves(stack, parts);
  const lockedParts = parts.filter((part) => part.locked);

  return (
    <Screen
      footer={
        <ApplyFooter
          outcome={outcome}
          isApplying={isApplying}
          onApply={outcome ? () => applyOutcome(outcome, 'Apply allocation') : undefined}
        />
      }
    >
      <PageList
        data={[...parts.filter((part) => !part.locked), ...lockedParts]}
        keyExtractor={({ id }) => id}
        initialNumToRender={6}
        renderItem={({ item: part, index }) => (
          <PartChangeRow
            before={part}
            after={part.locked ? undefined : outcome?.parts[part.position]}
            decimals={stack.decimals}
            trailing={
              <LockButton
                part={part}
                onPress={() => setDraftLocks({ ...draftLocks, [part.id]: !part.locked })}
              />
            }
            {...getRowPosition(index, parts.length)}
          />
        )}
        ListHeaderComponent={
          <>
            <Card style={styles.options}>
              <SegmentedControl
                label="Method"
                labelPosition="beside"
                segments={METHOD_SEGMENTS}
                value={options.method}
                onChange={(method) => setOptions({ ...options, method })}
              />
              <SegmentedControl
                label="Rule"
                labelPosition="beside"
                segments={RULE_SEGMENTS}
                value={options.rule}
                onChange={(rule) => setOptions({ ...options, rule })}
              />
            </Card>
            {allocation.status !== 'ready' && (
              <BlockedNotice
                stack={stack}
                status={allocation.status}
                canCenter={centeringMoves.length > 0}
                blockingPartName={parts.find(({ id }) => id === allocation.blockingPartId)?.name}
              />
            )}
            <BudgetCard
              stack={stack}
              method={options.method}
              budget={allocation.budget}
              lockedCount={lockedParts.length}
            >
              <CenteringPicker
                moves={centeringMoves}
                selectedPartId={options.centeringPartId}
                offCenterLoss={allocation.budget.offCenterLoss}
                decimals={stack.decimals}
                onSelect={(centeringPartId) => setOptions({ ...options, centeringPartId })}
              />
            </BudgetCard>
          </>
        }
        ListFooterComponent={outcome && <OutcomePreview outcome={outcome} />}
      />
    </Screen>
  );
}
