import { ReceiptCameraScreen } from '@/screens/receipt/ReceiptCameraScreen';

export const receiptRoutes = {
  ReceiptCamera: { screen: ReceiptCameraScreen, options: { presentation: 'fullScreenModal' } },
} as const;
