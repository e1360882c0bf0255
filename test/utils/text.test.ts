import { countCharacters, getCopyName, normalizeLine } from '../../src/utils/text';

describe('text', () => {
  it('counts an emoji as one character', () => {
    expect(countCharacters('M6 🔩')).toBe(4);
  });

  it('trims a line and replaces its control characters', () => {
    expect(normalizeLine(' Bearing\r\nA\u0000')).toBe('Bearing A');
  });

  it.each([
    ['Shim', [], 'Shim copy'],
    ['Shim', ['Shim copy'], 'Shim copy 2'],
    ['Shim copy 2', ['Shim copy', 'Shim copy 2'], 'Shim copy 3'],
    ['🔩'.repeat(12), [], `${'🔩'.repeat(7)} copy`],
  ])('names a copy of %s beside %j', (name, existingNames, expected) => {
    expect(getCopyName(name, existingNames, 12)).toBe(expected);
  });
});
