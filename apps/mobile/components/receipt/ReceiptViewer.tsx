import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JpegImage } from '@/components/photo/JpegImage';
import { Sheet } from '@/components/ui/Sheet';
import { radii } from '@/theme/tokens';

const PORTRAIT_ASPECT_RATIO = 3 / 4;

interface ReceiptViewerProps {
  base64: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the photo at the screen's width, so a long receipt scrolls instead of shrinking. */
export function ReceiptViewer({ base64, isVisible, onClose }: ReceiptViewerProps): ReactElement {
  const { t } = useTranslation('receipt');
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);
  return (
    <Sheet isVisible={isVisible} title={t('image.title')} onClose={onClose} isFullHeight>
      <JpegImage
        accessible
        accessibilityLabel={t('image.photo')}
        base64={base64}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, { aspectRatio }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', borderRadius: radii.card } });
