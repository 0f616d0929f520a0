import app from './locales/en/app.json';
import budget from './locales/en/budget.json';
import categories from './locales/en/categories.json';
import common from './locales/en/common.json';
import currencies from './locales/en/currencies.json';
import entries from './locales/en/entries.json';
import exportText from './locales/en/export.json';
import home from './locales/en/home.json';
import household from './locales/en/household.json';
import importText from './locales/en/import.json';
import lock from './locales/en/lock.json';
import log from './locales/en/log.json';
import onboarding from './locales/en/onboarding.json';
import pet from './locales/en/pet.json';
import photo from './locales/en/photo.json';
import phrase from './locales/en/phrase.json';
import premium from './locales/en/premium.json';
import receipt from './locales/en/receipt.json';
import recurring from './locales/en/recurring.json';
import reports from './locales/en/reports.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import support from './locales/en/support.json';
import sync from './locales/en/sync.json';
import tips from './locales/en/tips.json';

/** One namespace for each area of the app. */
export const en = {
  app,
  budget,
  categories,
  common,
  currencies,
  entries,
  export: exportText,
  home,
  household,
  import: importText,
  lock,
  log,
  onboarding,
  pet,
  photo,
  phrase,
  premium,
  receipt,
  recurring,
  reports,
  settings,
  signIn,
  support,
  sync,
  tips,
};
