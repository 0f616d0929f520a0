import type { AccountSeed, SeededUser } from '../seed/seed-account';
import type { TestLoginName } from '../seed/test-logins';
import type { AppDriver } from './app-driver';

/** One state of one screen. A file in scenes/ exports a list of them as `scenes`. */
export interface Scene {
  /** `<screen>-<state>`, the start of the file names. */
  name: string;
  /** `new` has not onboarded. The default is `history`. */
  login?: TestLoginName | 'new' | 'signed-out';
  /** Changes to the login's data. The scene then gets an account of its own. */
  seed?: AccountSeed;
  /** Gives the scene an account of its own, so that what it saves affects no other scene. */
  isWriting?: boolean;
  /** Brings the app from its first screen to the state. `user` is null when signed out. */
  prepare?(app: AppDriver, user: SeededUser | null): Promise<unknown>;
}
