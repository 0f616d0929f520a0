import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { SyncChange } from '@/hooks/sync/use-sync-view-model';
import { accents, spacing } from '@/theme/tokens';

interface RefusedChangeRowProps {
  change: SyncChange;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RefusedChangeRow({
  change,
  onRetry,
  onDiscard,
}: RefusedChangeRowProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View>
      <ListRow
        accessible
        icon="error"
        iconColor={accents.red}
        title={change.title}
        subtitle={change.subtitle}
      />
      <View style={styles.actions}>
        <Button
          variant="tinted"
          size="small"
          label={t('retry')}
          onPress={onRetry}
          style={styles.action}
        />
        <Button
          variant="destructive"
          size="small"
          label={t('discard')}
          onPress={onDiscard}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  action: { flex: 1 },
});
