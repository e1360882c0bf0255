import { getBuildPath, getPartPath, getStackPath } from '../../src/utils/routes';
import {
  createAdding,
  createBuild,
  createHousingAndShaft,
  createParts,
  createStack,
  STACK_ID,
} from '../support/factories';

export const PATHS = {
  list: '/',
  newStack: '/stacks/new',
  loop: getStackPath(STACK_ID),
  editStack: getStackPath(STACK_ID, 'edit'),
  reorder: getStackPath(STACK_ID, 'reorder'),
  newPart: getStackPath(STACK_ID, 'parts/new'),
  editPart: getPartPath(STACK_ID, 'part-1'),
  allocation: getStackPath(STACK_ID, 'allocation'),
  analysis: getStackPath(STACK_ID, 'analysis'),
  builds: getStackPath(STACK_ID, 'builds'),
  newBuild: getStackPath(STACK_ID, 'builds/new'),
  editBuild: getBuildPath(STACK_ID, 'build-1'),
};

/**
 * Returns the housing and shaft stack, unless `parts` replaces its parts. `housing` and `shaft`
 * override fields of those parts. `builds` holds each build's measured sizes.
 */
export function createRecord({ housing = {}, shaft = {}, parts, builds = [], ...stack } = {}) {
  const [defaultHousing, defaultShaft] = createHousingAndShaft();
  const loop = createParts(
    parts ?? [
      { ...defaultHousing, ...housing },
      { ...defaultShaft, ...shaft },
    ],
  );
  return {
    stack: createStack(stack),
    parts: loop,
    builds: builds.map((sizes, index) =>
      createBuild(loop, sizes, { id: `build-${index + 1}`, label: `Build ${index + 1}` }),
    ),
  };
}

/** Returns the fields of parts named "Shim 1", "Shim 2" and so on. */
export function createShims(partCount: number) {
  return Array.from({ length: partCount }, (_, index) =>
    createAdding(0.01, 0.001, { name: `Shim ${index + 1}` }),
  );
}
