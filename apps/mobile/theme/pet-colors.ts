import type { PetPalette } from '@tallypaw/domain/documents/pet';

/** The four-colour palettes of the artwork. A custom pet takes its coat from one and its accent from any. */
export const PET_PALETTES = {
  indigo: { main: '#8196F8', dark: '#5A6EDB', light: '#F1F3FF', accent: '#FF7F7A' },
  mint: { main: '#8EDDAE', dark: '#43B581', light: '#F4FFF3', accent: '#FF8FB1' },
  orange: { main: '#FFA057', dark: '#EA7433', light: '#FFF4E4', accent: '#2FB9B3' },
  aqua: { main: '#72D3E3', dark: '#35A7C2', light: '#F0FDFF', accent: '#FF9E7A' },
  violet: { main: '#BE9BF5', dark: '#9468DD', light: '#F9F3FF', accent: '#FFD166' },
  pink: { main: '#FFA3B8', dark: '#EE7396', light: '#FFF4F6', accent: '#7B8CF6' },
  brown: { main: '#C99B73', dark: '#9A6A47', light: '#FFF5E8', accent: '#43B581' },
  yellow: { main: '#FFD978', dark: '#F2B84B', light: '#FFFDF7', accent: '#7FC8F8' },
} satisfies Record<string, PetPalette>;

export type PetPaletteName = keyof typeof PET_PALETTES;
export const PET_PALETTE_NAMES = Object.keys(PET_PALETTES) as PetPaletteName[];

/** Artwork colours that are the same for every form and in both colour schemes. */
export const PET_DETAIL_COLORS = {
  ink: '#2B2440',
  white: '#FFFFFF',
  blush: '#FF8FA3',
  gold: '#FFC53D',
  amber: '#E59F0B',
  cream: '#FFF6DF',
  droplet: '#8FD3FF',
  berry: '#F2547D',
  leaf: '#43B581',
  slate: '#9AA3C7',
  shellEdge: '#EFE4CF',
};

/** The full-screen reveal is always dark. */
export const REVEAL_COLORS = {
  center: '#7C68D0',
  edge: '#2A2270',
  text: '#FFFFFF',
  label: '#FFE08F',
  secondaryButton: 'rgba(255, 255, 255, 0.18)',
};
