import { screen } from '@testing-library/react-native';

import { press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { ReceiptImage } from './ReceiptImage';

const RECEIPT_KEY = 'owner_1.jpg';

describe('ReceiptImage', () => {
  it('says that a missing photo is on the phone that took it', async () => {
    await renderScreen(<ReceiptImage receiptKey={RECEIPT_KEY} />);
    expect(await screen.findByText('The photo is on the phone that took it')).toBeOnTheScreen();
  });

  it('shows the photo on retry after the media store failed', async () => {
    const services = createTestServices();
    await services.mediaStore.put(Uint8Array.of(1), RECEIPT_KEY);
    services.mediaStore.isFailing = true;
    await renderScreen(<ReceiptImage receiptKey={RECEIPT_KEY} />, { services });
    await screen.findByText(/couldn’t be opened/);

    services.mediaStore.isFailing = false;
    await press(/Receipt photo/);

    expect(await screen.findByRole('button', { name: 'View receipt photo' })).toBeOnTheScreen();
  });
});
