import { formatIsoDate, shiftDate } from '@tallypaw/domain/calendar/dates';
import type { Pet } from '@tallypaw/domain/documents/pet';
import { generatePetReplyContract } from '@tallypaw/domain/pet/pet-contracts';

import { seedAccount, type AccountSeed } from '../../seed/seed-account';
import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const TODAY = formatIsoDate(new Date());
const SHEET_VIEWPORT = { width: 1768, height: 1290 };

const CUSTOM_PET: Pet = {
  id: 'custom',
  name: 'Wolfgang Amadeus III',
  personality: 'cheerful',
  formId: 'b3',
  stage: 3,
  revealedStage: 3,
  xp: 1210,
  shareCode: 'WQ7K2MZP',
  isCustom: true,
  palette: { main: '#FFA3B8', dark: '#EE7396', light: '#FFF4F6', accent: '#5A6EDB' },
  createdAt: Date.now(),
};

const COLLECTED_FORMS = Object.fromEntries(
  ['hatchling', 'a1', 'a2', 'a3', 'b1', 'b2', 'b3', 'c1', 'c2', 'c3'].map((formId) => [
    formId,
    Date.now(),
  ]),
);

const GROWN_SEED: AccountSeed = {
  pet: { formId: 'c4', stage: 4, revealedStage: 4, xp: 2640 },
  pets: [CUSTOM_PET],
};

/** Returns a profile whose streak of `dayCount` days ended `daysAgo` days before today. */
function createStreakSeed(dayCount: number, daysAgo: number): AccountSeed {
  const loggedDays = Array.from({ length: dayCount }, (_, index) =>
    shiftDate(TODAY, index + 1 - dayCount - daysAgo),
  );
  return { profile: { loggedDays, latestReply: null } };
}

function openRoute(name: string, params?: object): Scene['prepare'] {
  return (app) => app.navigate(name, params);
}

async function logGroceries(app: AppDriver): Promise<void> {
  await app.navigate('Log');
  await app.press('8');
  await app.press('Groceries');
  await app.waitForText(/XP$/);
}

async function previewCode(app: AppDriver, shareCode: string): Promise<void> {
  await app.navigate('Fusion');
  await app.fill('Friend’s code', shareCode);
  await app.press('Preview');
}

async function previewFriend(app: AppDriver): Promise<void> {
  const friend = await seedAccount({ pet: { name: 'Olive', formId: 'a2' } });
  await previewCode(app, friend.pet.shareCode);
  await app.waitForText('Together they make');
}

const homeScenes: Scene[] = [
  { name: 'home-no-spend-offer', seed: createStreakSeed(5, 1) },
  {
    name: 'home-no-spend-logged',
    seed: createStreakSeed(5, 1),
    prepare: (app) => app.press(/^No spending today/),
  },
  {
    name: 'home-night',
    seed: createStreakSeed(5, 0),
    async prepare(app) {
      await app.page.clock.setFixedTime(new Date(`${TODAY}T23:30`));
      await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await app.waitForText('Zzz');
    },
  },
  { name: 'streak-running', seed: createStreakSeed(5, 1), prepare: (app) => app.press(/^Streak:/) },
  { name: 'streak-lapsed', seed: createStreakSeed(9, 3), prepare: (app) => app.press(/^Streak:/) },
  {
    name: 'saved-typing',
    isWriting: true,
    async prepare(app) {
      await app.stallCalls(generatePetReplyContract);
      await logGroceries(app);
    },
  },
  {
    name: 'saved-evolving',
    login: 'fresh',
    seed: { pet: { xp: 95 } },
    async prepare(app) {
      await app.answerCalls(generatePetReplyContract, { text: null });
      await logGroceries(app);
    },
  },
  {
    name: 'saved-milestone',
    seed: createStreakSeed(29, 1),
    async prepare(app) {
      await app.answerCalls(generatePetReplyContract, { text: null });
      await logGroceries(app);
    },
  },
];

const petScenes: Scene[] = [
  { name: 'pet-default', prepare: (app) => app.press('Pet') },
  { name: 'pet-hatchling', login: 'fresh', prepare: (app) => app.press('Pet') },
  { name: 'pet-grown', seed: GROWN_SEED, prepare: (app) => app.press('Pet') },
  {
    name: 'pet-eating',
    isWriting: true,
    async prepare(app) {
      await app.press('Pet');
      await app.press(/^Feed/);
    },
  },
  {
    name: 'pet-share-code',
    async prepare(app) {
      await app.press('Pet');
      await app.scrollToText('Share code');
    },
  },
  {
    name: 'pet-rename',
    async prepare(app) {
      await app.press('Pet');
      await app.press('Rename pet');
    },
  },
  { name: 'personality-default', prepare: openRoute('Personality') },
  {
    name: 'evolution-default',
    seed: { pet: { formId: 'a4', stage: 4, revealedStage: 3, xp: 2500 } },
    prepare: (app) => app.waitForText('Meet Nocturne!'),
  },
  { name: 'picture-book-default', prepare: openRoute('PictureBook') },
  {
    name: 'picture-book-collected',
    seed: { profile: { collectedForms: COLLECTED_FORMS } },
    prepare: openRoute('PictureBook'),
  },
  {
    name: 'picture-book-fusions',
    async prepare(app) {
      await app.navigate('PictureBook');
      await app.scrollToText('Fusion forms');
    },
  },
  { name: 'picture-book-card', prepare: openRoute('PictureBook', { formId: 'hatchling' }) },
  { name: 'picture-book-locked', prepare: openRoute('PictureBook', { formId: 'a4' }) },
  { name: 'companions-single', prepare: openRoute('Companions') },
  { name: 'companions-egg', seed: GROWN_SEED, prepare: openRoute('Companions') },
  { name: 'hatch-pet-default', seed: GROWN_SEED, prepare: openRoute('HatchPet') },
  {
    name: 'reminder-on',
    seed: { profile: { reminderTime: null } },
    async prepare(app) {
      await app.navigate('Reminder');
      await app.press('Remind me every day');
    },
  },
  {
    name: 'reminder-denied',
    seed: { profile: { reminderTime: null } },
    async prepare(app) {
      await app.page.evaluate(() =>
        Object.assign(window.preview.services.notifier, { promptAnswer: 'denied' }),
      );
      await app.navigate('Reminder');
      await app.press('Remind me every day');
    },
  },
  {
    name: 'pet-forms-sheet',
    login: 'signed-out',
    async prepare(app) {
      await app.page.setViewportSize(SHEET_VIEWPORT);
      await app.page.evaluate(() => window.location.assign('#pet-sheet'));
      await app.page.reload();
      await app.waitForText('Frost');
    },
  },
];

const premiumScenes: Scene[] = [
  { name: 'fusion-premium', prepare: openRoute('Fusion') },
  { name: 'fusion-code', login: 'premium', prepare: openRoute('Fusion') },
  {
    name: 'fusion-too-young',
    login: 'premium',
    seed: { pet: { formId: 'hatchling', stage: 0, revealedStage: 0, xp: 40 } },
    prepare: openRoute('Fusion'),
  },
  {
    name: 'fusion-unknown-code',
    login: 'premium',
    async prepare(app) {
      await previewCode(app, 'AAAA-0000');
      await app.waitForText('No pet has that code');
    },
  },
  {
    name: 'fusion-offline',
    login: 'premium',
    async prepare(app) {
      await app.navigate('Fusion');
      await app.setOffline();
    },
  },
  { name: 'fusion-preview', login: 'premium', prepare: previewFriend },
  {
    name: 'fusion-reveal',
    login: 'premium',
    isWriting: true,
    async prepare(app) {
      await previewFriend(app);
      await app.fill('Name', 'Yuzu');
      await app.press('Fuse');
      await app.waitForText('Meet Yuzu!');
    },
  },
  { name: 'create-pet-premium', prepare: openRoute('CreatePet') },
  { name: 'create-pet-default', login: 'premium', prepare: openRoute('CreatePet') },
];

export const scenes: Scene[] = [...homeScenes, ...petScenes, ...premiumScenes];
