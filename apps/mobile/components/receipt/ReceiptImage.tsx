import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { JpegImage } from '@/components/photo/JpegImage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import { useReceiptImage } from '@/hooks/receipt/use-receipt-image';
import { accents } from '@/theme/tokens';

import { ReceiptViewer } from './ReceiptViewer';

/** The section of an entry's detail that shows its receipt photo. */
export function ReceiptImage({ receiptKey }: { receiptKey: string }): ReactElement {
  const { t } = useTranslation(['receipt', 'common']);
  const { data: image, isPending, isError, refetch } = useReceiptImage(receiptKey);
  const [isOpen, setIsOpen] = useState(false);

  if (image) {
    return (
      <ListSection
        title={t('image.title')}
        footer={t(image.isPending ? 'image.pending' : 'image.stored')}
      >
        <Touchable aria-label={t('image.view')} onPress={() => setIsOpen(true)}>
          <JpegImage base64={image.base64} contentPosition="top" style={styles.preview} />
        </Touchable>
        <ReceiptViewer base64={image.base64} isVisible={isOpen} onClose={() => setIsOpen(false)} />
      </ListSection>
    );
  }
  const settledMessage = t(isError ? 'image.failed' : 'image.elsewhere');
  return (
    <ListSection title={t('image.title')}>
      <ListRow
        icon="receipt"
        iconColor={accents.gray}
        title={t('image.photo')}
        subtitle={isPending ? t('common:loading') : settledMessage}
        trailing={isPending && <ActivityIndicator />}
        onPress={isError ? () => void refetch() : undefined}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({ preview: { height: 220 } });
