import { copyFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import functionsManifest from '../../apps/functions/package.json';
import { requireProductionSources } from './production-sources';
import { runCommand } from './stack/command-error';
import { BUNDLE_OPTIONS, EXTERNAL_PACKAGES } from './stack/functions-bundle';
import { resolveFromRoot } from './stack/paths';

const SOURCE_DIRECTORY = resolveFromRoot('apps/functions');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'dist');

// Cloud Build cannot resolve a workspace package, so the deployed directory holds one bundle and a
// manifest of only the packages that stay outside it.
runCommand(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { metafile } = await build({
    ...BUNDLE_OPTIONS,
    absWorkingDir: resolveFromRoot(),
    entryPoints: [path.join(SOURCE_DIRECTORY, 'src/index.ts')],
    outfile: path.join(OUTPUT_DIRECTORY, 'index.js'),
    external: EXTERNAL_PACKAGES,
    metafile: true,
  });
  requireProductionSources('apps/functions/dist', Object.keys(metafile.inputs));
  writeManifest();
  copySettings();
});

function writeManifest(): void {
  const dependencies = Object.entries(functionsManifest.dependencies).filter(([name]) =>
    EXTERNAL_PACKAGES.includes(name),
  );
  const manifest = {
    name: 'tallypaw-functions',
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(dependencies),
  };
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));
  // Without this, onnxruntime-node's install script downloads its CUDA libraries.
  writeFileSync(path.join(OUTPUT_DIRECTORY, '.npmrc'), 'onnxruntime-node-install=skip\n');
}

/** The Firebase CLI reads `.env` and `.env.<project id>` from the directory that it deploys. */
function copySettings(): void {
  for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
    if (!fileName.startsWith('.env') || fileName === '.env.example') continue;
    copyFileSync(path.join(SOURCE_DIRECTORY, fileName), path.join(OUTPUT_DIRECTORY, fileName));
  }
}
