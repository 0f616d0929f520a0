import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture } from '@/components/photo/PhotoCapture';
import { ReceiptReview } from '@/components/receipt/ReceiptReview';
import { useReceiptCameraViewModel } from '@/hooks/receipt/use-receipt-camera-view-model';

/** Camera and review share one route, which keeps the photo out of the navigation state. */
export function ReceiptCameraScreen(): ReactElement {
  const { t } = useTranslation('receipt');
  const { reading, suggestCategory, readPhoto, setReading, enterByHand } =
    useReceiptCameraViewModel();

  return reading ? (
    <ReceiptReview
      reading={reading}
      suggestCategory={suggestCategory}
      onScanAnother={() => setReading(null)}
    />
  ) : (
    <PhotoCapture
      subject="receipt"
      readPhoto={readPhoto}
      onRead={setReading}
      alternative={{ label: t('enterByHand'), onPress: enterByHand }}
    />
  );
}
