import type { Part } from '../../types/model';
import { type BuildEvaluation, getLimitExcess } from '../../utils/builds';
import { formatCount, formatEntered, formatNonZero } from '../../utils/format-number';
import { getPartLimits } from '../../utils/part-size';
import { formatList } from '../../utils/text';

export const BUILD_DELETION_WARNING = 'Its measured sizes will be deleted too.';
export const NO_PARTS_MESSAGE = 'A build needs a size for each part. Add the parts first.';

function formatExcess(excess: number, decimals: number): string {
  return `${formatNonZero(Math.abs(excess), decimals)} ${excess > 0 ? 'over' : 'under'}`;
}

/** Returns "0.070 over 62.100", or null if `value` is within the part's limits. */
export function describeLimitExcess(part: Part, value: number, decimals: number): string | null {
  const excess = getLimitExcess(part, value);
  if (excess === 0) return null;
  const { min, max } = getPartLimits(part);
  return `${formatExcess(excess, decimals)} ${formatEntered(excess > 0 ? max : min, decimals)}`;
}

export function describeOutOfLimitParts(
  { outOfLimitParts }: BuildEvaluation,
  decimals: number,
): string {
  return formatList(
    outOfLimitParts.map(
      ({ part, value }) => `${part.name} is ${formatExcess(getLimitExcess(part, value), decimals)}`,
    ),
  );
}

/** Returns the reasons why the build is incomplete, and how many of its sizes are at nominal. */
export function listBuildRemarks({
  build,
  unmeasuredParts,
  atNominalCount,
}: BuildEvaluation): string[] {
  const remarks: string[] = [];
  if (unmeasuredParts.length > 0)
    remarks.push(`${formatList(unmeasuredParts.map(({ name }) => name))} not measured`);
  if (build.hasDeletedPart) remarks.push('A measured part was deleted');
  if (atNominalCount > 0) remarks.push(`${formatCount(atNominalCount, 'part')} at nominal`);
  return remarks;
}
