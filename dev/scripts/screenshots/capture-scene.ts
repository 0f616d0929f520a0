import path from 'node:path';

import type { Browser } from 'playwright-core';

import { deleteSeededDocuments, seedUser, type SeededUser } from '../seed/seed-account';
import { seedTestLoginCopy } from '../seed/test-logins';
import { AppDriver } from './app-driver';
import { openPhonePage, type Viewport } from './browser';
import type { Scene } from './scene';

/** Time for a transition to end and for the page to repaint. */
const TRANSITION_DELAY_MS = 450;

export interface CaptureRun {
  browser: Browser;
  bundle: string;
  viewport: Viewport;
  colorSchemes: readonly ('light' | 'dark')[];
  outputDirectory: string;
  /** One account per login, shared by the scenes that only read. */
  sharedUsers: Map<string, Promise<SeededUser>>;
}

interface CaptureResult {
  imagePaths: string[];
  errors: string[];
}

/** Saves `scene` in each colour scheme from one page load. A failed scene saves what it reached. */
export async function captureScene(run: CaptureRun, scene: Scene): Promise<CaptureResult> {
  const errors: string[] = [];
  const imagePaths: string[] = [];
  const [user, page] = await Promise.all([
    getSceneUser(run, scene),
    openPhonePage(run.browser, run.bundle, run.viewport, (message) => errors.push(message)),
  ]);

  async function saveImage(suffix: string): Promise<void> {
    const imagePath = path.join(run.outputDirectory, `${scene.name}-${suffix}.png`);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    await page.screenshot({ path: imagePath });
    imagePaths.push(imagePath);
  }

  try {
    const app = new AppDriver(page);
    await openFirstScreen(app, scene, user);
    await scene.prepare?.(app, user);
    await page.mouse.move(0, 0);
    for (const colorScheme of run.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await saveImage(colorScheme);
    }
  } catch (error) {
    errors.push(String(error));
    await saveImage('failed');
  } finally {
    await page.close();
    if (user && hasOwnAccount(scene)) await deleteSeededDocuments(user);
  }
  return { imagePaths, errors: [...new Set(errors)] };
}

async function openFirstScreen(
  app: AppDriver,
  scene: Scene,
  user: SeededUser | null,
): Promise<void> {
  if (user === null) return app.page.getByRole('textbox', { name: 'Email' }).waitFor();
  await app.signIn(user);
  if (scene.login === 'new') return app.page.getByRole('progressbar', { name: /^Step/ }).waitFor();
  await app.page
    .getByRole('tablist', { includeHidden: true })
    .first()
    .waitFor({ state: 'attached' });
}

function hasOwnAccount({ seed, isWriting = false }: Scene): boolean {
  return isWriting || seed !== undefined;
}

async function getSceneUser({ sharedUsers }: CaptureRun, scene: Scene): Promise<SeededUser | null> {
  const { login = 'history', seed } = scene;
  if (login === 'signed-out') return null;
  if (login === 'new') return seedUser();
  if (hasOwnAccount(scene)) return seedTestLoginCopy(login, seed);

  const user = sharedUsers.get(login) ?? seedTestLoginCopy(login);
  sharedUsers.set(login, user);
  return user;
}
