import type { PartSize, Stack } from '../../../types/model';

export const FILL_SOURCES = ['Limits', 'ISO 286 fit', 'ISO 2768'] as const;

export type FillSource = (typeof FILL_SOURCES)[number];

export interface Conversion {
  size: PartSize;
  /** Null if the drawing gives only limits. */
  basicSize: number | null;
}

export type FillValues = Record<string, string>;

export interface FillProps {
  stack: Stack;
  /** The part's basic size if it has one, or else its nominal as typed. */
  basicSizeText: string;
  /** What was entered when this step was last open. */
  draft: FillValues | undefined;
  onDraftChange: (draft: FillValues) => void;
  onUse: (conversion: Conversion) => void;
  onBack: () => void;
}
