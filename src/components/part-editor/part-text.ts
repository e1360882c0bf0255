import type { StackRecord } from '../../types/model';
import { isBuildComplete } from '../../utils/builds';
import { formatCount } from '../../utils/format-number';

/** Adding or deleting a part makes every complete build incomplete. Empty if there is none. */
export function describeAffectedBuilds(
  { parts, builds }: StackRecord,
  tense: 'will become' | 'became',
): string {
  const completeCount = builds.filter((build) => isBuildComplete(build, parts)).length;
  return completeCount === 0 ? '' : `${formatCount(completeCount, 'build')} ${tense} incomplete.`;
}

export function describeDeletion(record: StackRecord, partId: string): string {
  const isMeasured = record.builds.some(({ measures }) =>
    measures.some((measure) => measure.partId === partId),
  );
  if (!isMeasured) return 'It will be removed from the loop.';
  return `Its measured sizes will be deleted too. ${describeAffectedBuilds(record, 'will become')}`.trim();
}
