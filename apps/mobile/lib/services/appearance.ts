export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

export type AppearancePreference = (typeof APPEARANCE_PREFERENCES)[number];

export interface AppearanceService {
  /** Sets the colour scheme of native views: alerts, pickers and the keyboard. */
  applyPreference(preference: AppearancePreference): void;
}
