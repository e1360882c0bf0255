import type { EditContext, PartFields, StackFields, StackRecord } from '../../src/types/model';
import { EXAMPLE_PARTS, EXAMPLE_STACK } from '../../src/utils/example-stack';
import { createRecord, upsertBuild } from '../../src/utils/record-edits';

/** A label, a date, and one size per part. Null leaves that part unmeasured. */
type SampleBuild = [label: string, measuredAt: string, sizes: (number | null)[]];

const LONG_NAME = 'Intermediate countershaft needle roller thrust washer left-hand';

/** Ids are fixed, so scripts can link to them: `gearbox`, `gearbox-0` (a part), `gearbox-build-0`. */
function createSample(
  id: string,
  fields: Partial<StackFields>,
  parts: PartFields[],
  builds: SampleBuild[] = [],
): StackRecord {
  let idCount = 0;
  const context: EditContext = {
    createId: () => `${id}-${idCount++}`,
    timestamp: '2027-01-11T09:00:00.000Z',
  };
  let record = createRecord(id, { ...EXAMPLE_STACK, ...fields }, parts, context);
  for (const [index, [label, measuredAt, sizes]] of builds.entries()) {
    const measures = record.parts.flatMap(({ id: partId, position }) => {
      const value = sizes[position] ?? null;
      return value === null ? [] : [{ partId, value }];
    });
    record = upsertBuild(record, `${id}-build-${index}`, { label, measuredAt, measures }, context);
  }
  return record;
}

/** A negative `signedNominal` makes a part that takes from the gap. */
function createPart(
  name: string,
  signedNominal: number,
  tolerance: number,
  overrides: Partial<PartFields> = {},
): PartFields {
  return {
    name,
    direction: signedNominal < 0 ? 'take' : 'add',
    nominal: Math.abs(signedNominal),
    plusTol: tolerance,
    minusTol: tolerance,
    distribution: 'normal',
    locked: false,
    sensitivity: 1,
    note: '',
    basicSize: null,
    ...overrides,
  };
}

/** Returns a mixed loop with a nominal gap of 0.1 per pair of parts. */
function createLongLoop(partCount: number, seed: number): PartFields[] {
  return Array.from({ length: partCount }, (_, index) => {
    const size = 5 + ((Math.floor(index / 2) * 7 + seed) % 23);
    const tolerance = (2 + ((index * 5 + seed) % 13)) / 100;
    const distribution = index % 3 === 0 ? 'uniform' : 'normal';
    const isAdding = index % 2 === 0;
    const name = `${isAdding ? 'Carrier' : 'Plate'} ${index + 1}`;
    return createPart(name, isAdding ? (size * 10 + 1) / 10 : -size, tolerance, {
      distribution,
      locked: index % 7 === 3,
    });
  });
}

function createEightBuilds(parts: PartFields[], label: string): SampleBuild[] {
  return Array.from({ length: 8 }, (_, build) => [
    `${build + 1} ${label}`.slice(0, 40).trim(),
    `2027-01-0${build + 1}`,
    parts.map(
      ({ nominal }, index) =>
        Math.round(nominal * 1000 + ((build * 17 + index * 11) % 45) - 22) / 1000,
    ),
  ]);
}

function createShowcase(): StackRecord[] {
  return [
    createSample('gearbox', {}, EXAMPLE_PARTS, [
      ['SN-0141', '2027-01-05', [62.02, 0.51, 14.95, null, 24.21, 14.94]],
      ['SN-0142', '2027-01-08', [61.981, 0.49, 14.96, 8.01, 24.19, 14.94]],
      ['SN-0143', '2027-01-08', [62.032, 0.52, 14.93, 8.02, 24.21, 14.93]],
      ['SN-0144', '2027-01-11', [62.17, 0.54, 14.91, 8, 24.2, 14.92]],
      ['SN-0145', '2027-01-11', [62.015, 0.48, 14.94, 7.99, 24.22, 14.94]],
    ]),
    createSample('latch', { name: 'Battery door flush', gapMin: 0, gapMax: 0.4 }, [
      createPart('Case recess', 3.2, 0.06),
      createPart('Door thickness', -2, 0.04),
      createPart('Seal', -0.8, 0.04, { distribution: 'uniform' }),
      createPart('Label', -0.2, 0.02),
    ]),
    createSample(
      'valve',
      { name: 'Valve stem clearance', unit: 'in', decimals: 4, gapMin: 0.006, gapMax: 0.01 },
      [
        createPart('Guide bore', 0.391, 0.002, { sensitivity: 0.5, note: 'Drawing 4471-B' }),
        createPart('Stem diameter', -0.375, 0.006, { sensitivity: 0.5, distribution: 'uniform' }),
      ],
    ),
    createSample('zinc', { name: 'Lens barrel retainer', gapMin: 0.05, gapMax: null }, [
      createPart('Barrel depth', 12.65, 0.08),
      createPart('Lens', -4.5, 0.03),
      createPart('Spacer ring', -8, 0.04),
    ]),
  ];
}

function createEdgeCases(): StackRecord[] {
  const fiftyParts = createLongLoop(50, 0);
  const extremeParts = [
    createPart(LONG_NAME.slice(0, 40).trim(), 1, 0.000125, {
      nominal: -999_999.123,
      note: LONG_NAME.repeat(3),
    }),
    createPart('W'.repeat(40), -999_000.5, 1234.5, { minusTol: 0.5, sensitivity: 0.0125 }),
    createPart('Flatness', 0, 0.05, { distribution: 'uniform', locked: true }),
  ];
  const pair = [createPart('Housing', 10, 0.1), createPart('Shaft', -9.5, 0.05)];
  const rigidPair = pair.map((part) => ({ ...part, plusTol: 0, minusTol: 0 }));
  return [
    createSample(
      'fifty',
      { name: 'Clutch pack', gapMin: 0.5, gapMax: 4.4 },
      fiftyParts,
      createEightBuilds(fiftyParts, 'pilot run'),
    ),
    createSample(
      'fifty-open',
      { name: 'Clutch pack, no builds', gapMin: 0.5, gapMax: 4.4 },
      fiftyParts,
    ),
    createSample(
      'extreme',
      {
        name: LONG_NAME.slice(0, 60),
        decimals: 4,
        gapMin: -1_000_000,
        gapMax: -999_990.5,
        kFactor: 1.25,
      },
      extremeParts,
      createEightBuilds(extremeParts, LONG_NAME),
    ),
    createSample('empty', { name: 'No parts yet' }, []),
    createSample('rigid', { name: 'Zero tolerances', gapMin: 0.5, gapMax: 0.5 }, rigidPair),
    createSample(
      'locked',
      { name: 'Locked over budget', gapMin: 0.45, gapMax: 0.55 },
      pair.map((part, index) => ({ ...part, locked: index === 0 })),
    ),
    createSample('shifted', { name: 'Mean off centre', gapMin: 0.4, gapMax: 0.9 }, pair),
    createSample('press-fit', { name: 'Press fit', gapMin: -0.06, gapMax: -0.01 }, [
      createPart('Hub bore', 25, 0, { plusTol: 0.021 }),
      createPart('Shaft', -25.035, 0, { plusTol: 0.013, basicSize: 25 }),
    ]),
  ];
}

/** `name` is 'showcase', 'edge-cases' (which includes the showcase), or a count of 20-part stacks. */
export function createSampleStacks(name: string): StackRecord[] {
  if (name === 'showcase') return createShowcase();
  if (name === 'edge-cases') return [...createShowcase(), ...createEdgeCases()];
  return Array.from({ length: Number(name) }, (_, index) =>
    createSample(
      `stack${index}`,
      { name: `Assembly ${index + 1}`, gapMin: 0, gapMax: 2 },
      createLongLoop(20, index),
    ),
  );
}
