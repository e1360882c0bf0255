import * as z from 'zod';

import type { Part, PartSize } from '../../types/model';
import { countDecimals, formatEntered } from '../../utils/format-number';
import {
  MAX_NOTE_LENGTH,
  MAX_PART_NAME_LENGTH,
  MAX_SENSITIVITY,
  SENSITIVITY_DECIMALS,
} from '../../utils/limits';
import { createDecimalSchema, createTextSchema } from '../ui/field-schemas';

const SENSITIVITY_RANGE_MESSAGE = `Use a value above 0 and up to ${MAX_SENSITIVITY}.`;
const SENSITIVITY_DECIMALS_MESSAGE = `Use at most ${SENSITIVITY_DECIMALS} decimals.`;

const toleranceSchema = createDecimalSchema({ empty: 'Enter a tolerance, or 0.' }).refine(
  (tolerance) => tolerance >= 0,
  'A tolerance can’t be negative. Leave out the sign, or fill from Limits.',
);

const sensitivitySchema = createDecimalSchema({
  empty: 'Enter a sensitivity. 1 is usual.',
  'more than 6 decimals': SENSITIVITY_DECIMALS_MESSAGE,
  'larger than 1,000,000': SENSITIVITY_RANGE_MESSAGE,
})
  .refine((value) => value > 0 && value <= MAX_SENSITIVITY, SENSITIVITY_RANGE_MESSAGE)
  .refine((value) => countDecimals(value) <= SENSITIVITY_DECIMALS, SENSITIVITY_DECIMALS_MESSAGE);

export const sizeSchema = z.object({
  nominal: createDecimalSchema({ empty: 'Enter the nominal size.' }),
  plusTol: toleranceSchema,
  minusTol: toleranceSchema,
});

/** The basic size applies for as long as the nominal is the one that it gave. */
export function getBasicSize(
  lastFill: Pick<Part, 'basicSize' | 'nominal'> | null,
  nominal: number | undefined,
): number | null {
  return lastFill && lastFill.nominal === nominal ? lastFill.basicSize : null;
}

export const partSchema = sizeSchema
  .extend({
    name: createTextSchema(MAX_PART_NAME_LENGTH, 'Enter a name.'),
    direction: z.enum(['add', 'take']),
    distribution: z.enum(['normal', 'uniform']),
    locked: z.boolean(),
    sensitivity: sensitivitySchema,
    note: createTextSchema(MAX_NOTE_LENGTH),
    /** The basic size that the last fill started from, and the nominal that it gave. */
    lastFill: z.object({ basicSize: z.number().nullable(), nominal: z.number() }).nullable(),
  })
  .transform(({ lastFill, ...fields }) => ({
    ...fields,
    basicSize: getBasicSize(lastFill, fields.nominal),
  }));

export type PartFormValues = z.input<typeof partSchema>;

export const NEW_PART_VALUES: PartFormValues = {
  name: '',
  direction: 'add',
  nominal: '',
  plusTol: '',
  minusTol: '',
  distribution: 'normal',
  locked: false,
  sensitivity: '1',
  note: '',
  lastFill: null,
};

export function getSizeFormValues(size: PartSize, decimals: number): z.input<typeof sizeSchema> {
  return {
    nominal: formatEntered(size.nominal, decimals),
    plusTol: formatEntered(size.plusTol, decimals),
    minusTol: formatEntered(size.minusTol, decimals),
  };
}

export function getPartFormValues(part: Part, decimals: number): PartFormValues {
  const { name, direction, distribution, locked, note, basicSize, nominal } = part;
  return {
    name,
    direction,
    ...getSizeFormValues(part, decimals),
    distribution,
    locked,
    sensitivity: formatEntered(part.sensitivity),
    note,
    lastFill: { basicSize, nominal },
  };
}
