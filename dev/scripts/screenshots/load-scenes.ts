import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from '../stack/command-error';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** Loads the scenes of `areas`, or of every file in scenes/, whose names match `namePattern`. */
export async function loadScenes(
  areas: string[] | undefined,
  namePattern: RegExp,
): Promise<Scene[]> {
  const allAreas = readdirSync(SCENES_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const scenes: Scene[] = [];
  for (const area of areas ?? allAreas) {
    if (!allAreas.includes(area)) {
      throw new CommandError(`--area must be one of ${allAreas.join(', ')}, received ${area}`);
    }
    const sceneFile: { scenes: Scene[] } = await import(`./scenes/${area}.ts`);
    scenes.push(...sceneFile.scenes.filter(({ name }) => namePattern.test(name)));
  }
  if (scenes.length === 0) throw new CommandError(`No scene name matches ${namePattern}`);
  return scenes;
}
