import type { PartFields, StackFields } from '../types/model';
import { DEFAULT_K_FACTOR } from './limits';

export const EXAMPLE_STACK: StackFields = {
  name: 'Gearbox shaft end play',
  unit: 'mm',
  decimals: 3,
  gapMin: 0.15,
  gapMax: 0.65,
  kFactor: DEFAULT_K_FACTOR,
};

const BASE_PART = {
  direction: 'take',
  plusTol: 0.05,
  minusTol: 0.05,
  distribution: 'normal',
  locked: false,
  sensitivity: 1,
  note: '',
  basicSize: null,
} as const;

const BEARING = { ...BASE_PART, nominal: 15, plusTol: 0, minusTol: 0.12, locked: true };

export const EXAMPLE_PARTS: PartFields[] = [
  {
    ...BASE_PART,
    name: 'Housing bore depth',
    direction: 'add',
    nominal: 62,
    plusTol: 0.1,
    minusTol: 0.1,
  },
  { ...BASE_PART, name: 'Cover gasket', direction: 'add', nominal: 0.5, distribution: 'uniform' },
  { ...BEARING, name: 'Bearing A' },
  { ...BASE_PART, name: 'Spacer', nominal: 8 },
  { ...BASE_PART, name: 'Gear hub', nominal: 24.2 },
  { ...BEARING, name: 'Bearing B' },
];
