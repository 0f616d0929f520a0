import { createHmac } from 'node:crypto';

import type { FunctionDependencies } from '../dependencies';

/** Hashes `text` with a secret, so that a copy of the database reveals no code or address. */
export function computeKeyedHash({ secrets }: FunctionDependencies, text: string): string {
  return createHmac('sha256', secrets.getSignInHashKey()).update(text).digest('hex');
}
