import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';

import { fetchPreviewBundle, launchBrowser, type Viewport } from './screenshots/browser';
import { captureScene, type CaptureRun } from './screenshots/capture-scene';
import { writeContactSheets } from './screenshots/contact-sheets';
import { loadScenes } from './screenshots/load-scenes';
import type { Scene } from './screenshots/scene';
import { deleteSeededDocuments } from './seed/seed-account';
import { CommandError, runCommand } from './stack/command-error';
import { findChromium } from './stack/prerequisites';
import { runWithStack } from './stack/run-with-stack';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--area AREA]... [--name REGEX] ' +
  '[--viewport 360x640] [--scheme light|dark] [--jobs COUNT] [--sheets] [--reuse-stack]';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_ERROR_LENGTH = 700;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      area: { type: 'string', multiple: true },
      name: { type: 'string', default: '' },
      viewport: { type: 'string', default: '390x844' },
      scheme: { type: 'string' },
      jobs: { type: 'string', default: '1' },
      sheets: { type: 'boolean', default: false },
      'reuse-stack': { type: 'boolean', default: false },
    },
  });
  const [outputDirectory] = positionals;
  const viewport = parseViewport(values.viewport);
  const colorSchemes = COLOR_SCHEMES.filter((scheme) => scheme === (values.scheme ?? scheme));
  const jobCount = Number(values.jobs);
  if (!outputDirectory || !viewport || colorSchemes.length === 0 || !(jobCount >= 1))
    throw new CommandError(USAGE);

  findChromium();
  const scenes = await loadScenes(values.area, new RegExp(values.name));
  mkdirSync(outputDirectory, { recursive: true });

  return runWithStack({ isReused: values['reuse-stack'] }, async () => {
    const bundle = await fetchPreviewBundle();
    const browser = await launchBrowser();
    const run = {
      browser,
      bundle,
      viewport,
      colorSchemes,
      outputDirectory,
      sharedUsers: new Map(),
    };
    const { imagePaths, failureCount } = await captureScenes(run, scenes, jobCount).finally(() =>
      browser.close(),
    );
    if (values.sheets) {
      console.log((await writeContactSheets(imagePaths, viewport, outputDirectory)).join('\n'));
    }
    console.log(`${scenes.length} scenes in ${outputDirectory}, ${failureCount} with errors.`);
    return failureCount === 0 ? 0 : 1;
  });
});

async function captureScenes(
  run: CaptureRun,
  scenes: Scene[],
  jobCount: number,
): Promise<{ imagePaths: string[]; failureCount: number }> {
  const semaphore = new Semaphore(jobCount);
  const results = await Promise.all(
    scenes.map(async (scene) => {
      const result = await semaphore.runExclusive(() => captureScene(run, scene));
      console.log(`${result.errors.length > 0 ? 'ERROR' : 'ok   '} ${scene.name}`);
      for (const error of result.errors) console.log(`      ${error.slice(0, MAX_ERROR_LENGTH)}`);
      return result;
    }),
  );
  for (const user of run.sharedUsers.values()) await deleteSeededDocuments(await user);
  return {
    imagePaths: results.flatMap((result) => result.imagePaths),
    failureCount: results.filter((result) => result.errors.length > 0).length,
  };
}

function parseViewport(text: string): Viewport | null {
  const [width, height] = text.split('x').map(Number);
  return width && height ? { width, height } : null;
}
