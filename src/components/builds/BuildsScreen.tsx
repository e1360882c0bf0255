import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Part, StackRecord } from '../../types/model';
import { type BuildEvaluation, summarizeBuilds } from '../../utils/builds';
import { MAX_BUILD_COUNT } from '../../utils/limits';
import { getStackPath } from '../../utils/routes';
import { UndoHeader } from '../loop/UndoButton';
import { NoPartsScreen } from '../result/NoPartsScreen';
import { describeLimit } from '../shell/LimitScreen';
import { Button } from '../ui/Button';
import { getRowPosition } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { PageList, PageScroll } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';
import { Caption } from '../ui/Text';
import { BuildRow } from './BuildRow';
import { BuildsSummaryCard } from './BuildsSummaryCard';
import { PartStatisticsRow } from './PartStatisticsRow';
import { NO_PARTS_MESSAGE } from './build-text';

type Grouping = 'build' | 'part';

const GROUPING_SEGMENTS: Segment<Grouping>[] = [
  { value: 'build', label: 'By build' },
  { value: 'part', label: 'By part' },
];

function BuildList({ record: { stack, parts, builds } }: { record: StackRecord }): ReactElement {
  const [grouping, setGrouping] = useState<Grouping>('build');
  const summary = summarizeBuilds(stack, parts, builds);
  const rows: (BuildEvaluation | Part)[] = grouping === 'build' ? summary.evaluations : parts;
  const usage = `${builds.length} of ${MAX_BUILD_COUNT} builds used.`;
  const incompleteNote =
    grouping === 'build'
      ? 'Incomplete builds are not counted.'
      : 'Sizes from incomplete builds are included.';
  return (
    <PageList
      data={rows}
      initialNumToRender={5}
      keyExtractor={(row) => ('build' in row ? row.build.id : row.id)}
      renderItem={({ item, index }) => {
        const rowProps = { decimals: stack.decimals, ...getRowPosition(index, rows.length) };
        return 'build' in item ? (
          <BuildRow evaluation={item} {...rowProps} />
        ) : (
          <PartStatisticsRow part={item} builds={builds} {...rowProps} />
        );
      }}
      ListHeaderComponent={
        <>
          <BuildsSummaryCard stack={stack} parts={parts} summary={summary} />
          <SegmentedControl
            label="View"
            labelPosition="hidden"
            segments={GROUPING_SEGMENTS}
            value={grouping}
            onChange={setGrouping}
          />
        </>
      }
      ListFooterComponent={
        <Caption align="center">
          {summary.completeCount < builds.length ? `${usage} ${incompleteNote}` : usage}
        </Caption>
      }
    />
  );
}

function BuildsFooter({ record: { stack, parts, builds } }: { record: StackRecord }): ReactElement {
  const isFull = builds.length >= MAX_BUILD_COUNT;
  return (
    <>
      {parts.length === 0 && builds.length > 0 && (
        <>
          <Caption align="center">{NO_PARTS_MESSAGE}</Caption>
          <Button
            icon="plus"
            label="Add part"
            onPress={() => router.navigate(getStackPath(stack.id, 'parts/new'))}
          />
        </>
      )}
      {isFull && (
        <Caption align="center">
          {describeLimit({ noun: 'build', maxCount: MAX_BUILD_COUNT })}
        </Caption>
      )}
      <Button
        variant="primary"
        icon="plus"
        label="Add build"
        disabled={isFull || parts.length === 0}
        onPress={() => router.navigate(getStackPath(stack.id, 'builds/new'))}
      />
    </>
  );
}

function BuildsContent({ record }: { record: StackRecord }): ReactElement {
  const footer = <BuildsFooter record={record} />;
  if (record.builds.length > 0) {
    return (
      <Screen footer={footer}>
        <BuildList record={record} />
      </Screen>
    );
  }
  if (record.parts.length === 0)
    return <NoPartsScreen stackId={record.stack.id} message={NO_PARTS_MESSAGE} footer={footer} />;
  return (
    <Screen footer={footer}>
      <PageScroll>
        <EmptyState
          picture="ruler"
          title="No measured builds"
          message="Enter the sizes that you measured at the bench, and see which assemblies fell outside the gap."
        />
      </PageScroll>
    </Screen>
  );
}

export function BuildsScreen({ record }: { record: StackRecord }): ReactElement {
  return (
    <>
      <UndoHeader stackId={record.stack.id} />
      <BuildsContent record={record} />
    </>
  );
}
