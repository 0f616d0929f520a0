import type { PetPalette } from '@tallypaw/domain/documents/pet';
import type { FormId } from '@tallypaw/domain/pet/forms';

import { PET_PALETTES, PET_DETAIL_COLORS } from '@/theme/pet-colors';

export type PetMood = 'neutral' | 'praise' | 'concern' | 'eating' | 'sleeping';

type Species = 'chick' | 'owl' | 'rabbit' | 'fox';
type Build = 'egg' | 'baby' | 'young' | 'adult' | 'final';
type HeadAccessory = 'glasses' | 'moon' | 'flower' | 'wreath' | 'flame' | 'crown';

export interface Appearance {
  build: Build;
  /** Selects the face, arms and feet. */
  species: Species;
  /** Selects the ears and tail. Differs from `species` only in a fusion form. */
  trimSpecies: Species;
  headAccessory: HeadAccessory | null;
  palette: PetPalette;
}

export type Paint = PetPalette & typeof PET_DETAIL_COLORS;

export interface LayerProps {
  appearance: Appearance;
  paint: Paint;
}

export interface FaceProps {
  mood: PetMood;
  paint: Paint;
}

/** Side of the square canvas, in SVG units. */
export const CANVAS_SIZE = 200;
export const GROUND_Y = 189;
export const EYE_Y = 92;

/** `scale` is about the ground point; `headOffset` lowers the head of a build without a body. */
export const BUILD_GEOMETRY: Record<Build, { scale: number; headOffset: number }> = {
  egg: { scale: 0.86, headOffset: 20 },
  baby: { scale: 0.86, headOffset: 53 },
  young: { scale: 0.84, headOffset: 0 },
  adult: { scale: 0.93, headOffset: 0 },
  final: { scale: 1, headOffset: 0 },
};

function defineForm(
  build: Build,
  species: Species,
  palette: PetPalette,
  headAccessory: HeadAccessory | null = null,
): Appearance {
  return { build, species, trimSpecies: species, headAccessory, palette };
}

function defineFusion(own: Appearance, partner: Appearance, palette: PetPalette): Appearance {
  return { ...own, trimSpecies: partner.species, palette };
}

const { indigo, mint, orange, aqua, violet, pink, brown, yellow } = PET_PALETTES;
const ADULT_OWL = defineForm('adult', 'owl', indigo, 'glasses');
const ADULT_RABBIT = defineForm('adult', 'rabbit', mint, 'flower');
const ADULT_FOX = defineForm('adult', 'fox', orange, 'flame');

export const APPEARANCES: Record<FormId, Appearance> = {
  hatchling: defineForm('egg', 'chick', yellow),
  a1: defineForm('baby', 'owl', indigo),
  a2: defineForm('young', 'owl', indigo),
  a3: ADULT_OWL,
  a4: defineForm('final', 'owl', indigo, 'moon'),
  b1: defineForm('baby', 'rabbit', mint),
  b2: defineForm('young', 'rabbit', mint),
  b3: ADULT_RABBIT,
  b4: defineForm('final', 'rabbit', mint, 'wreath'),
  c1: defineForm('baby', 'fox', orange),
  c2: defineForm('young', 'fox', orange),
  c3: ADULT_FOX,
  c4: defineForm('final', 'fox', orange, 'crown'),
  'fusion-aa': defineFusion(ADULT_OWL, ADULT_OWL, brown),
  'fusion-ab': defineFusion(ADULT_OWL, ADULT_RABBIT, aqua),
  'fusion-ac': defineFusion(ADULT_OWL, ADULT_FOX, violet),
  'fusion-ba': defineFusion(ADULT_RABBIT, ADULT_OWL, aqua),
  'fusion-bb': defineFusion(ADULT_RABBIT, ADULT_RABBIT, violet),
  'fusion-bc': defineFusion(ADULT_RABBIT, ADULT_FOX, pink),
  'fusion-ca': defineFusion(ADULT_FOX, ADULT_OWL, violet),
  'fusion-cb': defineFusion(ADULT_FOX, ADULT_RABBIT, pink),
  'fusion-cc': defineFusion(ADULT_FOX, ADULT_FOX, aqua),
};

/** Returns the props of every layer. `palette` replaces the form's own. */
export function getLayerProps(formId: FormId, palette?: PetPalette | null): LayerProps {
  const appearance = APPEARANCES[formId];
  return { appearance, paint: { ...PET_DETAIL_COLORS, ...(palette ?? appearance.palette) } };
}

/** Returns `paint` with every colour replaced by `color`. */
export function createSilhouettePaint(paint: Paint, color: string): Paint {
  return Object.keys(paint).reduce((result, key) => ({ ...result, [key]: color }), paint);
}
