import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JpegImage } from '@/components/photo/JpegImage';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ReceiptViewer } from './ReceiptViewer';

/** A small copy of the photo that opens it at full size. */
export function ReceiptThumbnail({ base64 }: { base64: string }): ReactElement {
  const { t } = useTranslation('receipt');
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('image.view')}
        onPress={() => setIsOpen(true)}
        style={[styles.thumbnail, { backgroundColor: colors.fill }]}
      >
        <JpegImage base64={base64} contentFit="contain" style={StyleSheet.absoluteFill} />
      </Touchable>
      <ReceiptViewer base64={base64} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 58,
    height: 74,
    borderRadius: radii.tile,

    overflow: 'hidden',
  },
});
