import * as z from 'zod';

import type { Stack, Unit } from '../../types/model';
import { countDecimals, formatEntered } from '../../utils/format-number';
import {
  DEFAULT_K_FACTOR,
  K_FACTOR_DECIMALS,
  MAX_K_FACTOR,
  MAX_STACK_NAME_LENGTH,
  MIN_K_FACTOR,
} from '../../utils/limits';
import {
  createDecimalSchema,
  createTextSchema,
  parseNestedField,
  rejectField,
  REVERSED_LIMITS_MESSAGE,
} from '../ui/field-schemas';

export const DEFAULT_DECIMALS: Record<Unit, number> = { mm: 3, in: 4 };

const K_RANGE_MESSAGE = `Use a value from ${MIN_K_FACTOR} to ${MAX_K_FACTOR}.`;
const K_DECIMALS_MESSAGE = `Use at most ${K_FACTOR_DECIMALS} decimals.`;

export const kFactorSchema = createDecimalSchema({
  empty: `Enter k. ${DEFAULT_K_FACTOR} is usual.`,
  'more than 6 decimals': K_DECIMALS_MESSAGE,
  'larger than 1,000,000': K_RANGE_MESSAGE,
})
  .refine((kFactor) => kFactor >= MIN_K_FACTOR && kFactor <= MAX_K_FACTOR, K_RANGE_MESSAGE)
  .refine((kFactor) => countDecimals(kFactor) <= K_FACTOR_DECIMALS, K_DECIMALS_MESSAGE);

const minimumSchema = createDecimalSchema({ empty: 'Enter a minimum, or choose “No minimum”.' });
const maximumSchema = createDecimalSchema({ empty: 'Enter a maximum, or choose “No maximum”.' });

const gapSchema = z
  .object({ min: z.string(), max: z.string(), absentLimit: z.enum(['min', 'max']).nullable() })
  .transform(({ min, max, absentLimit }, context) => {
    const gapMin =
      absentLimit === 'min' ? null : parseNestedField(minimumSchema, min, 'min', context);
    const gapMax =
      absentLimit === 'max' ? null : parseNestedField(maximumSchema, max, 'max', context);
    if (gapMin !== null && gapMax !== null && gapMin > gapMax) {
      return rejectField(context, 'max', REVERSED_LIMITS_MESSAGE);
    }
    return { gapMin, gapMax };
  });

export const stackSchema = z
  .object({
    name: createTextSchema(MAX_STACK_NAME_LENGTH, 'Enter a name.'),
    unit: z.enum(['mm', 'in']),
    gap: gapSchema,
    decimals: z.number(),
    kFactor: kFactorSchema,
  })
  .transform(({ gap, ...fields }) => ({ ...fields, ...gap }));

export type StackFormValues = z.input<typeof stackSchema>;

export const NEW_STACK_VALUES: StackFormValues = {
  name: '',
  unit: 'mm',
  gap: { min: '', max: '', absentLimit: null },
  decimals: DEFAULT_DECIMALS.mm,
  kFactor: formatEntered(DEFAULT_K_FACTOR),
};

export function getStackFormValues(stack: Stack): StackFormValues {
  const { name, unit, decimals, gapMin, gapMax, kFactor } = stack;
  const formatLimit = (limit: number | null): string =>
    limit === null ? '' : formatEntered(limit, decimals);
  const gap: StackFormValues['gap'] = {
    min: formatLimit(gapMin),
    max: formatLimit(gapMax),
    absentLimit: null,
  };
  if (gapMin === null) gap.absentLimit = 'min';
  if (gapMax === null) gap.absentLimit = 'max';
  return { name, unit, gap, decimals, kFactor: formatEntered(kFactor) };
}
