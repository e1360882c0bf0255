import type { AllocationOptions } from '../types/allocation';
import type { Method } from '../types/analysis';
import type { SuggestionKind } from './suggestions';

export const LIST_PATH = '/';
export const HELP_PATH = '/help';
export const NEW_STACK_PATH = '/stacks/new';

type StackPage =
  'edit' | 'allocation' | 'analysis' | 'reorder' | 'builds' | 'builds/new' | 'parts/new';

/** Returns the path of the Loop screen, or of another `page` of the same stack. */
export function getStackPath(stackId: string, page?: StackPage): string {
  return page ? `/stacks/${stackId}/${page}` : `/stacks/${stackId}`;
}

export function getPartPath(stackId: string, partId: string): string {
  return `${getStackPath(stackId)}/parts/${partId}`;
}

export function getBuildPath(stackId: string, buildId: string): string {
  return `${getStackPath(stackId, 'builds')}/${buildId}`;
}

export function getAllocationPath(stackId: string, options: AllocationOptions): string {
  const { method, rule, centeringPartId } = options;
  const centeringParameter = centeringPartId ? `&centeringPartId=${centeringPartId}` : '';
  return `${getStackPath(stackId, 'allocation')}?method=${method}&rule=${rule}${centeringParameter}`;
}

export function getReviewPath(stackId: string, method: Method, kind: SuggestionKind): string {
  return `${getStackPath(stackId)}/review?method=${method}&kind=${kind}`;
}

/** Reads the `method` query parameter. Any other value gives worst case. */
export function parseMethodParameter(parameter: string | undefined): Method {
  return parameter === 'rss' ? 'rss' : 'worstCase';
}
