import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` in `timeZone`, an IANA name. */
export function configureTimeZone(timeZone: string) {
  // Jest gives each test file a copy of process.env, and Date follows only the real one.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
