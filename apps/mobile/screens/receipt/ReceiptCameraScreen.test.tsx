import {
  MAX_PHOTO_BASE64_LENGTH,
  readReceiptContract,
} from '@tallypaw/domain/recognition/recognition-contracts';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useReceiptImageUpkeep } from '@/hooks/receipt/use-receipt-image-upkeep';
import { CallableError } from '@/lib/services/functions';

import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { ReceiptCameraScreen } from './ReceiptCameraScreen';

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

function ScreenWithUpkeep() {
  useReceiptImageUpkeep();
  return <ReceiptCameraScreen />;
}

function createServices(readReceipt = jest.fn()) {
  const services = createTestServices();
  services.camera.getPhoto = async () => PHOTO;
  services.functions.call.mockImplementation(async (contract) => {
    if (contract !== readReceiptContract) throw new CallableError(contract, 'offline');
    return readReceipt();
  });
  return services;
}

function renderCamera(services, seed = {}) {
  return renderScreen(<ScreenWithUpkeep />, { services, seed, routes: { Log: () => null } });
}

async function takePhoto(readReceipt) {
  const context = await renderCamera(createServices(readReceipt));
  await press('Take photo');
  return context;
}

async function openReview(changes = {}) {
  const context = await takePhoto(async () => buildReading(changes));
  await screen.findByText('Review receipt');
  return context;
}

async function confirmReceipt() {
  await press('Confirm $10.00');
  await screen.findByText('Saved');
}

function backgroundAndResumeApp({ appLifecycle }) {
  act(() => appLifecycle.setState('background'));
  act(() => appLifecycle.setState('active'));
}

describe('taking the photo', () => {
  it.each([
    ['blurred', 'That photo is too blurry'],
    ['unrecognized', 'That doesn’t look like a receipt'],
    ['corrupt', 'That file can’t be opened'],
  ])('explains a %s photo and offers entry by hand', async (status, title) => {
    const { navigation } = await takePhoto(async () => ({ status }));
    await screen.findByText(title);
    await press('Enter by hand');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Log'));
  });

  it('refuses an oversized photo, naming the limit', async () => {
    const services = createServices();
    services.camera.getPhoto = async () => ({ base64: 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 4) });
    await renderCamera(services);
    await press('Choose from library');
    expect(await screen.findByText(/up to 6 MB/)).toBeOnTheScreen();
  });

  it('opens the camera when permission is granted in Settings', async () => {
    const services = createServices();
    services.camera.isPermissionGranted = false;
    await renderCamera(services);
    await press('Open Settings');

    services.camera.isPermissionGranted = true;
    backgroundAndResumeApp(services);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const services = createServices();
    services.connectivity.setOnline(false);
    await renderCamera(services);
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
  it('warns of a cropped total instead of inventing one', async () => {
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
    const { session } = await openReview({ items: RECEIPT.items.slice(0, 1) });
    await press('Add an item');
    await fill('Amount', '4');
    await press('Done');
    await screen.findByText('2 items');
    await confirmReceipt();
    expect(await session.loadEntries()).toMatchObject([
      { amountMinor: 1000, items: [{ amountMinor: 800 }, { amountMinor: 400 }] },
    ]);
  });

  it('asks for the rate of a foreign receipt', async () => {
    await openReview({ currency: 'EUR' });
    await press(/Confirm/);
    expect(await screen.findAllByText('Enter a rate above zero.')).not.toHaveLength(0);
  });

  it('saves a receipt that a household member marks Private outside the household', async () => {
    const services = createServices(async () => buildReading());
    const { session } = await renderCamera(services, {
      profile: { householdId: 'home', isSharedByDefault: true },
    });
    await press('Take photo');
    await press('Private');
    await confirmReceipt();
    expect(await session.loadEntries()).toMatchObject([{ isPrivate: true, householdId: null }]);
  });
});

describe('the image', () => {
  async function expectStoredImage({ mediaStore }) {
    await waitFor(async () => expect(await mediaStore.listKeys()).toHaveLength(1));
    const [key] = await mediaStore.listKeys();
    expect(Buffer.from(await mediaStore.get(key))).toEqual(REDACTED_IMAGE);
  }

  async function confirmWhileStoreFails() {
    const { services, session } = await openReview();
    services.mediaStore.isFailing = true;
    await confirmReceipt();
    services.mediaStore.isFailing = false;
    return { services, session };
  }

  it('reaches the media store only in its redacted form', async () => {
    const { services } = await openReview();
    await confirmReceipt();
    await expectStoredImage(services);
  });

  it('is stored on the next foreground when the media store failed', async () => {
    const { services } = await confirmWhileStoreFails();
    backgroundAndResumeApp(services);
    await expectStoredImage(services);
  });

  it('is stored after a restart when the media store failed', async () => {
    const { services, session } = await confirmWhileStoreFails();
    screen.unmount();
    session.close();
    await renderCamera(services);
    await expectStoredImage(services);
  });
});
