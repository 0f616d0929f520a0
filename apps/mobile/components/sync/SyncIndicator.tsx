import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { sizes, spacing } from '@/theme/tokens';

/** Appears only while changes wait for the server or need the user, and opens the Sync screen. */
export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { status, changeCount } = useSyncStatus();
  if (status === 'synced' || status === 'syncing') return null;

  return (
    <Touchable onPress={() => navigation.navigate('SyncIssues')} style={styles.target}>
      {status === 'attention' ? (
        <Tag tone="warning" icon="warning" label={t('indicator.attention')} />
      ) : (
        <Tag icon="cloudUpload" label={t('indicator.waiting', { count: changeCount })} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
