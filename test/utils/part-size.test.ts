import { stepTolerance } from '../../src/utils/part-size';

describe('stepTolerance', () => {
  it('steps with no binary rounding error', () => {
    expect(stepTolerance(0.2, 0.1)).toBe(0.3);
  });

  it('keeps digits that are finer than the step', () => {
    expect(stepTolerance(0.012345, -0.01)).toBe(0.002345);
  });

  it('stops at 0', () => {
    expect(stepTolerance(0.004, -0.01)).toBe(0);
  });

  it('stops at the input limit', () => {
    expect(stepTolerance(999_999.95, 0.1)).toBe(1_000_000);
  });
});
