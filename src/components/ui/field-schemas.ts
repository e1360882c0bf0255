import * as z from 'zod';

import { formatGrouped } from '../../utils/format-number';
import { type DecimalError, parseDecimal } from '../../utils/parse-decimal';
import { countCharacters, normalizeLine } from '../../utils/text';

const DECIMAL_MESSAGES: Record<Exclude<DecimalError, 'empty'>, string> = {
  'too long': 'That is too long to be a number.',
  'no digits': 'Add a digit, as in 0.5.',
  'more than one separator': 'Use one decimal separator, as in 0.12 or 0,12.',
  'not a number': 'Use digits only, with no ±, unit, fraction or space.',
  'more than 6 decimals': 'Use at most 6 decimals.',
  'larger than 1,000,000': 'Use a value within ±1,000,000.',
};

export const REVERSED_LIMITS_MESSAGE = 'The maximum can’t be below the minimum.';

type DecimalMessages = Partial<Record<DecimalError, string>> & { empty: string };

/** Parses typed text to a number. `messages` replaces the default message of each cause in it. */
export function createDecimalSchema(messages: DecimalMessages): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseDecimal(text);
    if (parsed.ok) return parsed.value;
    context.addIssue({ ...DECIMAL_MESSAGES, ...messages }[parsed.error]);
    return z.NEVER;
  });
}

/** Trims text and limits its length. With `emptyMessage`, it also refuses empty text. */
export function createTextSchema(
  maxLength: number,
  emptyMessage?: string,
): z.ZodType<string, string> {
  return z.string().transform((typedText, context) => {
    const text = normalizeLine(typedText);
    const length = countCharacters(text);
    if (length === 0 && emptyMessage) context.addIssue(emptyMessage);
    if (length > maxLength) {
      context.addIssue(`Use at most ${maxLength} characters. This has ${formatGrouped(length)}.`);
    }
    return text;
  });
}

/** Reports `message` under one field of the object that `context` is transforming. */
export function rejectField(context: z.RefinementCtx, fieldName: string, message: string): never {
  context.addIssue({ code: 'custom', message, path: [fieldName] });
  return z.NEVER;
}

/** Parses one field of an object whose other fields decide whether it applies. Null if invalid. */
export function parseNestedField(
  schema: z.ZodType<number, string>,
  text: string,
  fieldName: string,
  context: z.RefinementCtx,
): number | null {
  const { data, error } = schema.safeParse(text);
  error?.issues.forEach(({ message }) => rejectField(context, fieldName, message));
  return data ?? null;
}
