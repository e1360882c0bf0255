import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import publishedCases from '../fixtures/published-cases.json';
import referenceCases from '../fixtures/reference-cases.json';
import { createParts, createStack } from './factories';

function attachRecords(testCase) {
  return { ...testCase, stack: createStack(testCase.stack), parts: createParts(testCase.parts) };
}

/** Each case's `stack` and `parts` are complete records. */
export const REFERENCE_CASES = referenceCases.map(attachRecords);
export const PUBLISHED_CASES = publishedCases.map(attachRecords);

export function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

export function readCsvFixture(fileName: string): Record<string, string>[] {
  const lines = readFixture(fileName).toString().trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}
