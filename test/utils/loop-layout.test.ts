import * as fc from 'fast-check';

import { analyzeStack } from '../../src/utils/analyze-stack';
import { layOutLoop } from '../../src/utils/loop-layout';
import { getPropertyOptions, partFieldsArbitrary } from '../support/arbitraries';
import { createAdding, createParts, createStack, createTaking } from '../support/factories';

const partArbitrary = fc
  .tuple(partFieldsArbitrary, fc.constantFrom({}, {}, {}, { nominal: 0 }, { nominal: 0.000001 }))
  .map(([fields, overrides]) => ({ ...fields, ...overrides }));

const loopArbitrary = fc
  .array(partArbitrary, { minLength: 1, maxLength: 50, size: 'max' })
  .map((parts) => createParts(parts));

function assertForEveryLoop(checkLayout) {
  const property = fc.property(loopArbitrary, (parts) => checkLayout(layOutLoop(parts), parts));
  fc.assert(property, getPropertyOptions(200));
}

function getArrowSign({ tail, head }) {
  return Math.sign(head - tail);
}

describe('layOutLoop', () => {
  it('joins the arrows head to tail, and closes on the gap', () => {
    assertForEveryLoop(({ partArrows, gapArrow }) => {
      expect([...partArrows.map(({ tail }) => tail), gapArrow.head]).toEqual([
        gapArrow.tail,
        ...partArrows.map(({ head }) => head),
      ]);
    });
  });

  it('points a part right if it widens the gap, and left if it narrows it', () => {
    assertForEveryLoop(({ partArrows }, parts) => {
      const expectedSigns = parts.map(({ direction, nominal }) =>
        Math.sign(direction === 'add' ? nominal : 0 - nominal),
      );

      expect(partArrows.map(getArrowSign)).toEqual(expectedSigns);
    });
  });

  it('points the gap by its sign, for positive and negative gaps', () => {
    const gapSigns = [];
    assertForEveryLoop(({ gapArrow }, parts) => {
      gapSigns.push(getArrowSign(gapArrow));

      expect(getArrowSign(gapArrow)).toBe(Math.sign(analyzeStack(createStack(), parts).nominalGap));
    });

    expect(gapSigns).toEqual(expect.arrayContaining([-1, 1]));
  });

  it('keeps every arrow inside the diagram', () => {
    assertForEveryLoop(({ partArrows }) => {
      const positions = partArrows.flatMap(({ tail, head }) => [tail, head]);

      expect(positions.filter((position) => !(position >= 0 && position <= 1))).toEqual([]);
    });
  });

  it('gives a small gap a visible length', () => {
    const { gapArrow } = layOutLoop(createParts([createAdding(1000, 0), createTaking(999.999, 0)]));

    expect(gapArrow.head - gapArrow.tail).toBeGreaterThan(0.05);
  });

  it('collapses a loop of zero nominals to one point', () => {
    const { gapArrow } = layOutLoop(createParts([createAdding(0, 0.1)]));

    expect(gapArrow).toEqual({ tail: 0, head: 0 });
  });
});
