import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The cap on the system text size where growing further would hide or break something. */
export const LIMITED_FONT_SCALE = 1.3;

/** A bar that does not scroll caps its text, or it would leave no room for the content. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** A number this long would break across lines under large text, and read as two numbers. */
const LONG_NUMBER_PATTERN = /[\d.+−/]{8,}/;

/** Returns the cap for `content` if it holds a long number. */
export function getLongNumberFontScale(content: ReactNode): number | undefined {
  const hasLongNumber = typeof content === 'string' && LONG_NUMBER_PATTERN.test(content);
  return hasLongNumber ? LIMITED_FONT_SCALE : undefined;
}

/** True if the system text size is above the cap, so that a layout needs its stacked form. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
}
