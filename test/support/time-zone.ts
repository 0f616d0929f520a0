import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only assigning to the real one changes the time zone.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else environment.TZ = originalTimeZone;
});

/** Sets the device's time zone, an IANA name, until the current test ends. */
export function setTimeZoneForTest(timeZone: string): void {
  environment.TZ = timeZone;
}
