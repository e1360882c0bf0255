import { LENGTH_DECIMALS, MAX_MAGNITUDE } from './limits';

export type DecimalError =
  | 'empty'
  | 'too long'
  | 'no digits'
  | 'more than one separator'
  | 'not a number'
  | 'more than 6 decimals'
  | 'larger than 1,000,000';

export type ParsedDecimal = { ok: true; value: number } | { ok: false; error: DecimalError };

const MAX_TEXT_LENGTH = 100;

/** The code point of zero in the Arabic-Indic, Persian and full-width digit blocks. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0xff10];
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
/** Comma; Arabic comma and decimal separator; full-width and ideographic commas and stops. */
const SEPARATORS = /[,\u060c\u066b\uff0c\uff0e\u3001\u3002]/g;
/** Hyphens, dashes, the minus sign, and their small, full-width and Japanese keypad forms. */
const MINUS_SIGNS = /[\u2010-\u2014\u2212\ufe63\uff0d\u30fc]/g;
const FULL_WIDTH_PLUS = /\uff0b/g;
/** Zero-width and bidirectional control characters, which keypads and the clipboard insert. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint));
  return String(codePoint - zeroCodePoint);
}

function toAscii(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NON_ASCII_DIGITS, toAsciiDigit)
    .replace(SEPARATORS, '.')
    .replace(MINUS_SIGNS, '-')
    .replace(FULL_WIDTH_PLUS, '+')
    .trim();
}

/** Parses typed text strictly. A single comma or dot is always the decimal separator. */
export function parseDecimal(text: string): ParsedDecimal {
  if (text.trim().length > MAX_TEXT_LENGTH) return { ok: false, error: 'too long' };
  const asciiText = toAscii(text);
  if (asciiText === '') return { ok: false, error: 'empty' };

  const unsignedText = asciiText.replace(/^[+-]\s*/, '');
  if (!/^[\d.]*$/.test(unsignedText)) return { ok: false, error: 'not a number' };
  if (!/\d/.test(unsignedText)) return { ok: false, error: 'no digits' };

  const [, fraction = '', ...extraFractions] = unsignedText.split('.');
  if (extraFractions.length > 0) return { ok: false, error: 'more than one separator' };
  if (fraction.replace(/0+$/, '').length > LENGTH_DECIMALS) {
    return { ok: false, error: 'more than 6 decimals' };
  }

  const magnitude = Number(unsignedText);
  if (magnitude > MAX_MAGNITUDE) return { ok: false, error: 'larger than 1,000,000' };
  const isNegative = asciiText.startsWith('-') && magnitude !== 0;
  return { ok: true, value: isNegative ? -magnitude : magnitude };
}

/** Adds or removes the leading minus sign, and leaves the rest of `text` as typed. */
export function toggleSign(text: string): string {
  const signIndex = [...text].findIndex((character) => toAscii(character) !== '');
  const sign = toAscii(text.charAt(signIndex));
  if (sign === '-') return text.slice(signIndex + 1);
  return `−${sign === '+' ? text.slice(signIndex + 1) : text}`;
}
