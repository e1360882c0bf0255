// Each edit returns a new record that shares its unchanged parts and builds with the old one.
// `diffRecords` relies on that identity to write only the changed rows.
import type {
  Build,
  BuildFields,
  EditContext,
  Part,
  PartFields,
  StackFields,
  StackRecord,
} from '../types/model';
import { computeBuildGap } from './builds';
import { MAX_BUILD_COUNT, MAX_PART_COUNT } from './limits';
import { compareText } from './text';

function updateBuildGap(build: Build, parts: Part[]): Build {
  const gap = computeBuildGap(parts, build.measures);
  return gap === build.gap ? build : { ...build, gap };
}

/** Replaces the part list, renumbers `position` and recomputes the builds' stored gaps. */
export function replaceParts(record: StackRecord, orderedParts: Part[]): StackRecord {
  if (orderedParts.length > MAX_PART_COUNT) {
    throw new RangeError(`Part count ${orderedParts.length} exceeds ${MAX_PART_COUNT}.`);
  }
  const parts = orderedParts.map((part, position) =>
    part.position === position ? part : { ...part, position },
  );
  return { ...record, parts, builds: record.builds.map((build) => updateBuildGap(build, parts)) };
}

export function createRecord(
  stackId: string,
  fields: StackFields,
  partFields: PartFields[],
  { createId, timestamp }: EditContext,
): StackRecord {
  return {
    stack: { ...fields, id: stackId, createdAt: timestamp, updatedAt: timestamp },
    parts: partFields.map((part, position) => ({ ...part, id: createId(), stackId, position })),
    builds: [],
  };
}

/** Updates the part with `partId`, or inserts it at `newPosition` if there is none. */
export function upsertPart(
  record: StackRecord,
  partId: string,
  fields: PartFields,
  newPosition = record.parts.length,
): StackRecord {
  const existingPart = record.parts.find((part) => part.id === partId);
  const position = existingPart?.position ?? newPosition;
  const parts = record.parts.filter((part) => part !== existingPart);
  parts.splice(position, 0, { ...fields, id: partId, stackId: record.stack.id, position });
  return replaceParts(record, parts);
}

/** Changes fields that no build's stored gap depends on. */
export function patchPart(
  record: StackRecord,
  partId: string,
  patch: Partial<Pick<Part, 'plusTol' | 'minusTol' | 'locked'>>,
): StackRecord {
  const parts = record.parts.map((part) => (part.id === partId ? { ...part, ...patch } : part));
  return { ...record, parts };
}

export function removePart(record: StackRecord, partId: string): StackRecord {
  const builds = record.builds.map((build) => {
    const measures = build.measures.filter((measure) => measure.partId !== partId);
    if (measures.length === build.measures.length) return build;
    return { ...build, measures, hasDeletedPart: true };
  });
  const parts = record.parts.filter((part) => part.id !== partId);
  return replaceParts({ ...record, builds }, parts);
}

export function repositionPart(record: StackRecord, part: Part, position: number): StackRecord {
  const parts = record.parts.filter(({ id }) => id !== part.id);
  parts.splice(position, 0, part);
  return replaceParts(record, parts);
}

/** Updates or inserts the build with `buildId`. Measuring every part makes it complete. */
export function upsertBuild(
  record: StackRecord,
  buildId: string,
  fields: BuildFields,
  { createId, timestamp }: EditContext,
): StackRecord {
  const existingBuild = record.builds.find((build) => build.id === buildId);
  const otherBuilds = record.builds.filter((build) => build !== existingBuild);
  if (otherBuilds.length >= MAX_BUILD_COUNT) {
    throw new RangeError(`Build count ${otherBuilds.length + 1} exceeds ${MAX_BUILD_COUNT}.`);
  }
  const measures = fields.measures
    .map(({ partId, value }) => {
      const existingMeasure = existingBuild?.measures.find((measure) => measure.partId === partId);
      return { id: existingMeasure?.id ?? createId(), buildId, partId, value };
    })
    .sort((first, second) => compareText(first.partId, second.partId));
  const build: Build = {
    id: buildId,
    stackId: record.stack.id,
    label: fields.label,
    measuredAt: fields.measuredAt,
    gap: computeBuildGap(record.parts, measures),
    hasDeletedPart: measures.length < record.parts.length && existingBuild?.hasDeletedPart === true,
    createdAt: existingBuild?.createdAt ?? timestamp,
    measures,
  };
  const builds = [...otherBuilds, build].sort((first, second) => compareText(first.id, second.id));
  return { ...record, builds };
}

export function removeBuild(record: StackRecord, buildId: string): StackRecord {
  return { ...record, builds: record.builds.filter((build) => build.id !== buildId) };
}
