import * as z from 'zod';

import { convertDeviations, convertLimits } from '../../../utils/drawing-entry';
import { formatEntered } from '../../../utils/format-number';
import {
  getIso2768Tolerance,
  ISO_2768_CLASSES,
  ISO_2768_MAX_SIZE_MM,
  ISO_2768_MIN_SIZE_MM,
} from '../../../utils/iso2768';
import { getIso286Deviations, ISO_286_MAX_SIZE_MM } from '../../../utils/iso286';
import { isWithinInputLimit } from '../../../utils/part-size';
import {
  createDecimalSchema,
  parseNestedField,
  rejectField,
  REVERSED_LIMITS_MESSAGE,
} from '../../ui/field-schemas';
import type { Conversion } from './fill-types';

const LIMIT_FIELD_SCHEMAS = {
  min: createDecimalSchema({ empty: 'Enter the minimum size.' }),
  max: createDecimalSchema({ empty: 'Enter the maximum size.' }),
  basicSize: createDecimalSchema({ empty: 'Enter the basic size.' }),
  upper: createDecimalSchema({ empty: 'Enter the upper deviation, or 0.' }),
  lower: createDecimalSchema({ empty: 'Enter the lower deviation, or 0.' }),
};

export const limitsFillSchema = z
  .object({
    notation: z.string(),
    min: z.string(),
    max: z.string(),
    basicSize: z.string(),
    upper: z.string(),
    lower: z.string(),
  })
  .transform((texts, context): Conversion => {
    const parseField = (name: keyof typeof LIMIT_FIELD_SCHEMAS): number | null =>
      parseNestedField(LIMIT_FIELD_SCHEMAS[name], texts[name], name, context);

    if (texts.notation === 'limits') {
      const [min, max] = [parseField('min'), parseField('max')];
      if (min === null || max === null) return z.NEVER;
      if (min > max) return rejectField(context, 'max', REVERSED_LIMITS_MESSAGE);
      return { size: convertLimits(min, max), basicSize: null };
    }

    const [basicSize, upper, lower] = [
      parseField('basicSize'),
      parseField('upper'),
      parseField('lower'),
    ];
    if (basicSize === null || upper === null || lower === null) return z.NEVER;
    if (lower > upper) {
      return rejectField(
        context,
        'lower',
        'The lower deviation can’t be above the upper. Check the signs.',
      );
    }
    const size = convertDeviations(basicSize, upper, lower);
    if (!isWithinInputLimit(size.nominal, size.plusTol, size.minusTol)) {
      return rejectField(context, 'basicSize', 'The result must be within ±1,000,000.');
    }
    return { size, basicSize };
  });

export const iso286FillSchema = z
  .object({
    basicSize: LIMIT_FIELD_SCHEMAS.basicSize.refine(
      (size) => size > 0 && size <= ISO_286_MAX_SIZE_MM,
      `The table covers sizes above 0 and up to ${ISO_286_MAX_SIZE_MM} mm.`,
    ),
    feature: z.string(),
    toleranceClass: z.string(),
  })
  .transform(({ basicSize, toleranceClass }, context): Conversion => {
    const deviations = getIso286Deviations(basicSize, toleranceClass);
    if (!deviations) return rejectField(context, 'toleranceClass', 'Choose a class.');
    if (basicSize + deviations.lowerMm <= 0) {
      return rejectField(
        context,
        'basicSize',
        `Class ${toleranceClass} leaves no material at this size.`,
      );
    }
    return {
      size: convertDeviations(basicSize, deviations.upperMm, deviations.lowerMm),
      basicSize,
    };
  });

export const iso2768FillSchema = z
  .object({
    basicSize: LIMIT_FIELD_SCHEMAS.basicSize.refine(
      (size) => size >= ISO_2768_MIN_SIZE_MM && size <= ISO_2768_MAX_SIZE_MM,
      `The table covers sizes from ${ISO_2768_MIN_SIZE_MM} to ${ISO_2768_MAX_SIZE_MM} mm.`,
    ),
    toleranceClass: z.string().pipe(z.enum(ISO_2768_CLASSES)),
  })
  .transform(({ basicSize, toleranceClass }, context): Conversion => {
    const tolerance = getIso2768Tolerance(basicSize, toleranceClass);
    if (tolerance === null) {
      return rejectField(
        context,
        'basicSize',
        `Class ${toleranceClass} has no value for ${formatEntered(basicSize)} mm.`,
      );
    }
    return { size: convertDeviations(basicSize, tolerance, -tolerance), basicSize };
  });
