import * as z from 'zod';

import type { Build, BuildFields, Part, StackRecord } from '../../types/model';
import { getNextBuildLabel } from '../../utils/builds';
import { formatEntered } from '../../utils/format-number';
import { MAX_BUILD_LABEL_LENGTH } from '../../utils/limits';
import { createDecimalSchema, createTextSchema, parseNestedField } from '../ui/field-schemas';

export interface BuildFormValues {
  label: string;
  measuredAt: string;
  /** Keyed by `getSizeKey`. */
  sizes: Record<string, string>;
}

const sizeSchema = createDecimalSchema({ empty: 'Enter the measured size.' });

export function getSizeKey(part: Part): string {
  return `part${part.position}`;
}

function findMeasuredValue(build: Build, part: Part): number | undefined {
  return build.measures.find(({ partId }) => partId === part.id)?.value;
}

/** A part that `build` never measured may stay empty, and the build then stays incomplete. */
export function createMeasuresSchema(
  parts: Part[],
  build: Build | undefined,
): z.ZodType<BuildFields['measures'], BuildFormValues['sizes']> {
  return z.record(z.string(), z.string()).transform((sizes, context) =>
    parts.flatMap((part) => {
      const key = getSizeKey(part);
      const text = sizes[key] ?? '';
      if (build && text.trim() === '' && findMeasuredValue(build, part) === undefined) return [];
      const value = parseNestedField(sizeSchema, text, key, context);
      return value === null ? [] : [{ partId: part.id, value }];
    }),
  );
}

export function createBuildSchema(
  parts: Part[],
  build: Build | undefined,
): z.ZodType<BuildFields, BuildFormValues> {
  return z
    .object({
      label: createTextSchema(MAX_BUILD_LABEL_LENGTH, 'Enter a label.'),
      measuredAt: z.iso.date('Choose a date.'),
      sizes: createMeasuresSchema(parts, build),
    })
    .transform(({ sizes, ...fields }) => ({ ...fields, measures: sizes }));
}

/** A new build starts at the nominals. A saved one never shows a size that was not measured. */
export function getBuildFormValues(
  { stack, parts, builds }: StackRecord,
  build: Build | undefined,
  today: string,
): BuildFormValues {
  const sizeEntries = parts.map((part) => {
    const value = build ? findMeasuredValue(build, part) : part.nominal;
    return [getSizeKey(part), value === undefined ? '' : formatEntered(value, stack.decimals)];
  });
  return {
    label: build?.label ?? getNextBuildLabel(builds),
    measuredAt: build?.measuredAt ?? today,
    sizes: Object.fromEntries(sizeEntries),
  };
}
