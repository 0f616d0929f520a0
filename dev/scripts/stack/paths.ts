import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Resolves `segments` from the root of the repository. */
export function resolveFromRoot(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}
