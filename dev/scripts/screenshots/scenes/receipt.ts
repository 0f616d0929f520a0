import { readReceiptContract } from '@tallypaw/domain/recognition/recognition-contracts';

import { RECEIPT_LAYOUT, renderPage } from '../../../sample-photos/render-page';
import { RECEIPT_LINES, renderSampleReceipt } from '../../../sample-photos/sample-receipt';
import type { AppDriver } from '../app-driver';
import type { Scene } from '../scene';

const RECOGNITION_TIMEOUT_MS = 60_000;
const MISREAD_LINES = [
  ['THE VERY LONG NAMED BRASSERIE'],
  ['Table 12'],
  ['Onion soup with gruyere', '€9.50'],
  ['Steak frites', '24 00'],
  ['Voucher', '-€5.00'],
  ['Tip', '€3.00'],
  ['Total', '€36.50'],
];

async function submitPhoto(app: AppDriver, photo: Buffer): Promise<void> {
  await app.navigate('ReceiptCamera');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose from library');
  await (
    await fileChooser
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: photo });
}

async function openReview(app: AppDriver, photo = renderSampleReceipt()): Promise<void> {
  await submitPhoto(app, await photo);
  await app.page.getByText('Review receipt').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
}

function createReviewScene(state: string, controlName: string | RegExp): Scene {
  return {
    name: `receipt-review-${state}`,
    async prepare(app) {
      await openReview(app);
      await app.press(controlName);
    },
  };
}

const failureScenes = (['blurred', 'unrecognized', 'corrupt'] as const).map((status): Scene => ({
  name: `receipt-camera-${status}`,
  async prepare(app) {
    await app.answerCalls(readReceiptContract, { status });
    await submitPhoto(app, await renderSampleReceipt());
    await app.waitForText('Try another photo');
  },
}));

export const scenes: Scene[] = [
  { name: 'receipt-camera-ready', prepare: (app) => app.navigate('ReceiptCamera') },
  {
    name: 'receipt-camera-denied',
    async prepare(app) {
      await app.page.evaluate(() => {
        window.preview.services.camera.isPermissionGranted = false;
      });
      await app.navigate('ReceiptCamera');
    },
  },
  {
    name: 'receipt-camera-offline',
    async prepare(app) {
      await app.setOffline();
      await app.navigate('ReceiptCamera');
      await app.waitForText('Needs connection');
    },
  },
  {
    name: 'receipt-camera-reading',
    async prepare(app) {
      await app.stallCalls(readReceiptContract);
      await submitPhoto(app, await renderSampleReceipt());
      await app.waitForText('Reading your receipt');
    },
  },
  {
    name: 'receipt-camera-error',
    async prepare(app) {
      await app.failCalls(readReceiptContract);
      await submitPhoto(app, await renderSampleReceipt());
      await app.waitForText('Try again');
    },
  },
  ...failureScenes,
  { name: 'receipt-review-read', prepare: (app) => openReview(app) },
  {
    name: 'receipt-review-mismatch',
    login: 'household',
    prepare: (app) => openReview(app, renderPage(MISREAD_LINES, RECEIPT_LAYOUT)),
  },
  {
    name: 'receipt-review-cropped',
    prepare: (app) => openReview(app, renderPage(RECEIPT_LINES.slice(0, 8), RECEIPT_LAYOUT)),
  },
  createReviewScene('item', /Bandages/),
  createReviewScene('totals', /^Total/),
  createReviewScene('photo', 'View receipt photo'),
  {
    name: 'receipt-review-saved',
    isWriting: true,
    async prepare(app) {
      await openReview(app);
      await app.press('Confirm $12.50');
      await app.waitForText('Log another');
    },
  },
  {
    name: 'receipt-entry-photo',
    login: 'fresh',
    isWriting: true,
    async prepare(app) {
      await openReview(app);
      await app.press('Confirm $12.50');
      await app.press('Done');
      await app.press('Entries');
      await app.press(/Corner Market/);
      await app.scrollToText('Kept only on this phone');
    },
  },
];
