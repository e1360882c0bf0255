import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { NativeDateField } from '../../src/components/ui/NativeDateField';
import { ServicesProvider } from '../../src/services/services-context';
import { createInMemoryStackRepository } from '../in-memory-stack-repository';
import { createIdGenerator, TIMESTAMP } from '../support/factories';
import { insertRecords, readRecords } from '../support/repository-records';
import { createRecord } from './records';

/**
 * Renders the real routes at `path` with fresh providers, after saving `records` to `repository`.
 * Timers are fake, and start one minute after `TIMESTAMP`. Every confirmation is accepted.
 */
export async function renderApp({
  path = '/',
  records = [],
  repository = createInMemoryStackRepository(),
  ...serviceOverrides
} = {}) {
  jest.useFakeTimers({ now: Date.parse(TIMESTAMP) + 60_000 });
  await insertRecords(repository, records);
  const services = {
    repository,
    createId: createIdGenerator(),
    getCurrentTime: () => new Date(),
    playHapticTick: jest.fn(),
    requestConfirmation: jest.fn(async () => true),
    DateField: NativeDateField,
    ...serviceOverrides,
  };
  const { getPathname, unmount } = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  return { ...services, getPathname, unmount, readRecords: () => readRecords(repository) };
}

/** Renders `path` with one saved stack, which `createRecord` builds from `recordOptions`. */
export async function renderStack(path: string, recordOptions = {}) {
  const record = createRecord(recordOptions);
  const app = await renderApp({ path, records: [record] });
  return { ...app, record, readRecord: async () => (await app.readRecords())[0] };
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
