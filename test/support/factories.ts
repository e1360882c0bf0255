import type {
  Build,
  EditContext,
  Part,
  PartFields,
  Stack,
  StackFields,
  StackRecord,
} from '../../src/types/model';
import { computeBuildGap } from '../../src/utils/builds';

export const TIMESTAMP = '2027-01-11T08:00:00.000Z';
export const STACK_ID = 'stack-1';

export function createStackFields(overrides: Partial<StackFields> = {}): StackFields {
  return {
    name: 'Shaft end play',
    unit: 'mm',
    decimals: 3,
    gapMin: 0.35,
    gapMax: 0.65,
    kFactor: 3,
    ...overrides,
  };
}

export function createStack(overrides: Partial<Stack> = {}): Stack {
  const metadata = { id: STACK_ID, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return { ...createStackFields(), ...metadata, ...overrides };
}

export function createPartFields(overrides: Partial<PartFields> = {}): PartFields {
  return {
    name: 'Spacer',
    direction: 'add',
    nominal: 10,
    plusTol: 0.1,
    minusTol: 0.1,
    distribution: 'normal',
    locked: false,
    sensitivity: 1,
    note: '',
    basicSize: null,
    ...overrides,
  };
}

export function createPart(overrides: Partial<Part> = {}): Part {
  return { ...createPartFields(), id: 'part-1', stackId: STACK_ID, position: 0, ...overrides };
}

/** Numbers the parts in order: `${idPrefix}-1` is at position 0. */
export function createParts(overridesList: Partial<Part>[], idPrefix = 'part'): Part[] {
  return overridesList.map((overrides, position) =>
    createPart({ id: `${idPrefix}-${position + 1}`, position, ...overrides }),
  );
}

/** Returns the fields of a symmetric part that adds to the gap. */
export function createAdding(nominal: number, tolerance: number, overrides: Partial<Part> = {}) {
  return { nominal, plusTol: tolerance, minusTol: tolerance, ...overrides };
}

/** Returns the fields of a symmetric part that takes from the gap. */
export function createTaking(nominal: number, tolerance: number, overrides: Partial<Part> = {}) {
  return createAdding(nominal, tolerance, { direction: 'take', ...overrides });
}

/** Housing adds 10 ±0.1 and Shaft takes 9.5 ±0.05, so the worst case is 0.35–0.65. */
export function createHousingAndShaft(stackId = STACK_ID, idPrefix = 'part'): Part[] {
  const housing = createAdding(10, 0.1, { name: 'Housing', stackId });
  const shaft = createTaking(9.5, 0.05, { name: 'Shaft', stackId });
  return createParts([housing, shaft], idPrefix);
}

/** `values` holds one measured size for each of the first parts, in order. */
export function createBuild(
  parts: Part[],
  values: number[],
  overrides: Partial<Build> = {},
): Build {
  const id = overrides.id ?? 'build-1';
  const measures = values
    .map((value, index) => ({
      id: `${id}-${index + 1}`,
      buildId: id,
      partId: parts[index].id,
      value,
    }))
    .sort((first, second) => (first.partId < second.partId ? -1 : 1));
  return {
    id,
    stackId: parts[0].stackId,
    label: 'Build 1',
    measuredAt: '2027-01-11',
    gap: computeBuildGap(parts, measures),
    hasDeletedPart: false,
    createdAt: TIMESTAMP,
    measures,
    ...overrides,
  };
}

/** The housing and shaft with one build. Ids are "part-1" and "build-1" in the default stack. */
export function createStackRecord(overrides: Partial<Stack> = {}): StackRecord {
  const stack = createStack(overrides);
  const idPrefix = stack.id === STACK_ID ? '' : `${stack.id}-`;
  const parts = createHousingAndShaft(stack.id, `${idPrefix}part`);
  return { stack, parts, builds: [createBuild(parts, [10.02, 9.5], { id: `${idPrefix}build-1` })] };
}

/** Returns a `createId` that counts up from "id-0001". */
export function createIdGenerator(): () => string {
  let idCount = 0;
  return () => `id-${String(++idCount).padStart(4, '0')}`;
}

export function createEditContext(): EditContext {
  return { createId: createIdGenerator(), timestamp: TIMESTAMP };
}
