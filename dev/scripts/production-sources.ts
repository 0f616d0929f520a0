import { CommandError } from './stack/command-error';

const DEV_SOURCE_PATTERN = /^[./]*(dev|test)\/|\.test\.tsx?$/;

/** Throws when one of `sourcePaths`, relative to the repository root, is dev tooling or a test. */
export function requireProductionSources(bundleName: string, sourcePaths: string[]): void {
  const devPaths = sourcePaths.filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath));
  if (devPaths.length > 0) {
    throw new CommandError(`${bundleName} contains dev code: ${devPaths.join(', ')}`);
  }
  // Guards the check itself: paths in another form would never match the pattern.
  if (!sourcePaths.some((sourcePath) => /^[./]*packages\/domain\//.test(sourcePath))) {
    throw new CommandError(`${bundleName} lists no source under packages/domain/`);
  }
  console.log(`${bundleName}: ${sourcePaths.length} source files, none from dev/ or test/.`);
}
