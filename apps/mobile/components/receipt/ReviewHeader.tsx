import type { ReceiptDraft } from '@tallypaw/domain/receipt/receipt-draft';
import type { ReceiptReading } from '@tallypaw/domain/recognition/recognition-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ReceiptThumbnail } from './ReceiptThumbnail';

interface ReviewHeaderProps {
  reading: ReceiptReading;
  draft: ReceiptDraft;
  onEdit: () => void;
}

export function ReviewHeader({ reading, draft, onEdit }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { colors } = useTheme();
  const date = useDateFormat().formatDate(draft.date);

  return (
    <Card style={styles.row}>
      <ReceiptThumbnail base64={reading.redactedImageBase64} />
      <Touchable
        accessibilityHint={t('review.editDetails')}
        onPress={onEdit}
        style={[styles.row, styles.fill]}
      >
        <View style={[styles.details, styles.fill]}>
          <AppText variant="title" color={draft.merchant ? 'text' : 'tint'} numberOfLines={2}>
            {draft.merchant || t('review.unnamedShop')}
          </AppText>
          <AppText variant="secondary">{date}</AppText>
          {draft.dateWarning && (
            <Tag
              tone="warning"
              icon="calendar"
              label={t(`review.dateWarning.${draft.dateWarning}`)}
            />
          )}
          {reading.hasCardNumber && (
            <Tag tone="positive" icon="shield" label={t('review.cardHidden')} />
          )}
        </View>
        <Icon name="edit" size={18} color={colors.secondaryText} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  details: { alignItems: 'flex-start', gap: spacing.xs },
});
