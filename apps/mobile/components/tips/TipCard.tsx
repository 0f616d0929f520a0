import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { Tip } from '@tallypaw/domain/tips/tips-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { useActivePet } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface TipCardProps {
  tip: Tip;
  category: CategoryLabel;
  currency: CurrencyCode;
  onOpenEntries: () => void;
}

export function TipCard({ tip, category, currency, onOpenEntries }: TipCardProps): ReactElement {
  const { t } = useTranslation('tips');
  const { colors } = useTheme();
  const { formatWholeMoney } = useMoneyFormat();
  const { formId, palette } = useActivePet();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <CategoryTile category={category} />
        <View style={styles.fill}>
          <AppText role="heading" variant="headline">
            {tip.title}
          </AppText>
          <AppText variant="secondary">{tip.evidence}</AppText>
        </View>
      </View>
      <View style={[styles.advice, { backgroundColor: colors.fill }]}>
        <PetAvatar formId={formId} palette={palette} size={40} />
        <AppText variant="callout" style={styles.fill}>
          {tip.advice}
        </AppText>
      </View>
      <View style={styles.footer}>
        <Tag
          tone="positive"
          label={t('saving', { amount: formatWholeMoney(tip.monthlySavingMinor, currency) })}
        />
        <Button
          variant="plain"
          size="small"
          label={t('seeEntries')}
          onPress={onOpenEntries}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  fill: { flex: 1, gap: 2 },
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.sm,
    borderRadius: radii.button,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { paddingHorizontal: 0 },
});
