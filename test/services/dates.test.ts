import {
  formatCalendarDate,
  formatTimestamp,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/services/dates';
import { STACK_ID } from '../support/factories';
import { createStoreHarness } from '../support/store-harness';
import { configureTimeZone } from '../support/time-zone';

describe.each([
  { timeZone: 'America/Los_Angeles', offsetHours: -8, timestamp: '2027-01-12T07:59:59.007Z' },
  { timeZone: 'Pacific/Auckland', offsetHours: 13, timestamp: '2027-01-10T11:00:00.000Z' },
])('dates in $timeZone', ({ timeZone, offsetHours, timestamp }) => {
  configureTimeZone(timeZone);

  it(`run ${offsetHours} hours from UTC`, () => {
    expect(new Date(timestamp).getTimezoneOffset()).toBe(-60 * offsetHours);
  });

  it('take the local calendar date when UTC has another', () => {
    expect(toCalendarDate(new Date(timestamp))).toBe('2027-01-11');
  });

  it('write timestamps in UTC with milliseconds', () => {
    expect(formatTimestamp(new Date(timestamp))).toBe(timestamp);
  });

  it.each(['2027-01-01', '2027-03-14', '2027-09-26', '2028-02-29'])(
    'keep %s through a Date',
    (date) => {
      expect(toCalendarDate(parseCalendarDate(date))).toBe(date);
    },
  );

  it('show the date of a build after a restart', async () => {
    const { actions, readRecordsAfterRestart } = await createStoreHarness();
    const measuredAt = toCalendarDate(new Date(timestamp));
    await actions.saveBuild(STACK_ID, 'build-1', { label: 'Build 1', measuredAt, measures: [] });

    const [{ builds }] = await readRecordsAfterRestart();

    expect(formatCalendarDate(builds[0].measuredAt)).toBe('11 Jan 2027');
  });
});
