import { searchStacks } from '../../src/utils/search-stacks';
import { createParts, createStack } from '../support/factories';

const summaries = [
  ['Gearbox end play', 'Bearing A'],
  ['Gehäuse 50%', "Tom's shim"],
  ['محور 🔩', 'Bearing B'],
].map(([name, partName]) => ({
  stack: createStack({ name }),
  parts: createParts([{ name: partName }]),
}));

describe('searchStacks', () => {
  it.each([
    [' ', [0, 1, 2]],
    ['PLAY gear', [0]],
    ['bearing', [0, 2]],
    ['gearbox bearing', [0]],
    ['gehause', [1]],
    ['ｇｅａｒ', [0]],
    ['tom’s', [1]],
    ['%', [1]],
    ['محور', [2]],
    ['🔩', [2]],
    ['.*', []],
    ["' OR 1=1 --", []],
    ['gearbox shim', []],
  ])('finds for %j the stacks at %j', (query, expectedIndexes) => {
    const matches = searchStacks(summaries, query);

    expect(matches.map(({ summary }) => summaries.indexOf(summary))).toEqual(expectedIndexes);
  });

  it('names the matching part only when the stack name does not match', () => {
    const matches = searchStacks(summaries, 'b');

    expect(matches.map(({ matchingPart }) => matchingPart?.name)).toEqual([undefined, 'Bearing B']);
  });
});

it('matches words that are in different parts of one stack', () => {
  const summary = {
    stack: createStack(),
    parts: createParts([{ name: 'Bearing' }, { name: 'Gasket' }]),
  };

  expect(searchStacks([summary], 'gasket bearing')).toEqual([
    { summary, matchingPart: summary.parts[1] },
  ]);
});
