import {
  MAX_PHOTO_BASE64_LENGTH,
  readReceiptContract,
} from '@tallypaw/domain/recognition/recognition-contracts';
import { act, screen, waitFor } from '@testing-library/react-native';

import { CallableError } from '@/lib/services/functions';

import { buildEntry } from '../../../../test/support/build-documents';
import { readUserCollection, seedAccount } from '../../../../test/support/emulators';
import { fill, press } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/render-app';

const PHOTO = { base64: Buffer.from('original').toString('base64') };
const REDACTED_IMAGE = Buffer.from('redacted');
const RECEIPT = {
  merchant: 'Corner Market',
  isRestaurant: false,
  date: '2026-12-21',
  isDateDoubtful: false,
  currency: null,
  items: [
    { label: 'Pasta', amount: '8.00', isDoubtful: false, categoryKey: 'groceries' },
    { label: 'Juice', amount: '4.00', isDoubtful: false, categoryKey: 'groceries' },
  ],
  tax: null,
  tip: null,
  discount: '2.00',
  total: '10.00',
  isTotalDoubtful: false,
};

function buildReading(changes = {}) {
  const redactedImageBase64 = REDACTED_IMAGE.toString('base64');
  return {
    status: 'read',
    receipt: { ...RECEIPT, ...changes },
    redactedImageBase64,
    hasCardNumber: true,
  };
}

/** Answers readReceipt with `readReceipt`. The engine has its own tests. */
async function prepareApp(readReceipt = jest.fn()) {
  const user = await seedAccount();
  const app = await renderApp({ user });
  const { camera, functions } = app.services;
  const { call } = functions;
  functions.call = (contract, request) =>
    contract === readReceiptContract ? readReceipt() : call(contract, request);
  camera.getPhoto = async () => PHOTO;
  return { app, user };
}

async function takePhoto(readReceipt) {
  const { app, user } = await prepareApp(readReceipt);
  app.navigate('ReceiptCamera');
  await press('Take photo');
  return { app, user };
}

async function openReview(changes = {}) {
  const context = await takePhoto(async () => buildReading(changes));
  await screen.findByText('Review receipt');
  return context;
}

async function expectSavedEntry(user, expectedFields) {
  await waitFor(async () =>
    expect(await readUserCollection(user.uid, 'entries')).toMatchObject([expectedFields]),
  );
}

describe('taking the photo', () => {
  it.each([
    ['blurred', 'That photo is too blurry'],
    ['unrecognized', 'That doesn’t look like a receipt'],
    ['corrupt', 'That file can’t be opened'],
  ])('explains a %s photo and offers entry by hand', async (status, title) => {
    await takePhoto(async () => ({ status }));
    await screen.findByText(title);
    await press('Enter by hand');
    expect(await screen.findByText('Calculator')).toBeOnTheScreen();
  });

  it('refuses an oversized photo, naming the limit', async () => {
    const { app } = await prepareApp();
    app.services.camera.getPhoto = async () => ({
      base64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 4),
    });
    app.navigate('ReceiptCamera');
    await press('Choose from library');
    expect(await screen.findByText(/up to 6 MB/)).toBeOnTheScreen();
  });

  it('opens the camera when permission is granted in Settings', async () => {
    const { app } = await prepareApp();
    app.services.camera.isPermissionGranted = false;
    app.navigate('ReceiptCamera');
    await press('Open Settings');

    app.services.camera.isPermissionGranted = true;
    act(() => app.services.appLifecycle.setState('background'));
    act(() => app.services.appLifecycle.setState('active'));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { app } = await prepareApp();
    app.setOnline(false);
    app.navigate('ReceiptCamera');
    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('sends the same photo again after a failed call', async () => {
    const error = new CallableError(readReceiptContract, 'timeout');
    await takePhoto(jest.fn().mockRejectedValueOnce(error).mockResolvedValue(buildReading()));
    await press('Try again');
    expect(await screen.findByText('Review receipt')).toBeOnTheScreen();
  });

  it('ignores an answer that arrives after Cancel', async () => {
    let resolveCall;
    await takePhoto(() => new Promise((resolve) => (resolveCall = resolve)));
    await press('Cancel');
    await act(async () => resolveCall(buildReading()));
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('the review', () => {
  it('warns of a cropped total instead of inventing one (field case 21)', async () => {
    await openReview({ total: null });
    expect(screen.getByText('No total in the photo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Confirm/ })).toBeNull();
  });

  it('marks a sum that no longer matches after a row is removed', async () => {
    await openReview();
    await press(/Juice/);
    await press('Remove item');
    expect(await screen.findByText(/The total is \$4\.00 more than the rows/)).toBeOnTheScreen();
  });

  it('saves an added row', async () => {
    const { user } = await openReview({ items: RECEIPT.items.slice(0, 1) });
    await press('Add an item');
    await fill('Amount', '4');
    await press('Done');
    await screen.findByText('2 items');
    await press('Confirm $10.00');
    await expectSavedEntry(user, {
      amountMinor: 1000,
      items: [{ amountMinor: 800 }, { amountMinor: 400 }],
    });
  });

  it('asks for the rate of a foreign receipt', async () => {
    await openReview({ currency: 'EUR' });
    await press(/Confirm/);
    expect(await screen.findAllByText('Enter a rate above zero.')).not.toHaveLength(0);
  });

  it('stores nothing when it is discarded', async () => {
    const { app } = await openReview();
    app.services.dialogs.answerNextWith('Discard');
    await press('Discard');
    await waitFor(() => expect(screen.queryByText('Review receipt')).toBeNull());
    expect(await app.services.mediaStore.listKeys()).toEqual([]);
  });
});

describe('the image', () => {
  async function expectStoredImage({ mediaStore }) {
    await waitFor(async () => expect(await mediaStore.listKeys()).toHaveLength(1));
    const [key] = await mediaStore.listKeys();
    expect(Buffer.from(await mediaStore.get(key))).toEqual(REDACTED_IMAGE);
  }

  it('reaches the media store only in its redacted form', async () => {
    const { app } = await openReview();
    await press('Confirm $10.00');
    await expectStoredImage(app.services);
  });

  it('is stored after a restart when the media store failed', async () => {
    const { app, user } = await openReview();
    app.services.mediaStore.isFailing = true;
    await press('Confirm $10.00');
    await expectSavedEntry(user, { amountMinor: 1000 });

    app.services.mediaStore.isFailing = false;
    await app.restart();

    await expectStoredImage(app.services);
  });

  it('shows in the entry detail', async () => {
    const { app, user } = await openReview();
    await press('Confirm $10.00');
    await expectSavedEntry(user, { amountMinor: 1000 });
    const [entry] = await readUserCollection(user.uid, 'entries');
    app.navigate('EntryDetail', { entryId: entry.id });
    expect(await screen.findByRole('button', { name: 'View receipt photo' })).toBeOnTheScreen();
  });

  it('is reported as being on the phone that took it', async () => {
    const entry = buildEntry({ date: '2027-01-05', receiptKey: 'other-phone.jpg' });
    const app = await renderApp({
      user: await seedAccount({ entries: [entry] }),
      time: '2027-01-08T12:00',
    });
    app.navigate('EntryDetail', { entryId: entry.id });
    expect(await screen.findByText('The photo is on the phone that took it')).toBeOnTheScreen();
  });
});
