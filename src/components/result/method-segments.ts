import type { Method } from '../../types/analysis';
import { METHODS } from '../../utils/analyze-stack';
import { METHOD_NAMES } from '../../utils/format-result';
import type { Segment } from '../ui/SegmentedControl';

export const METHOD_SEGMENTS: Segment<Method>[] = METHODS.map((value) => ({
  value,
  label: METHOD_NAMES[value],
}));
