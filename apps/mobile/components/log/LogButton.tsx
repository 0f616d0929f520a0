import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { radii, shadows } from '@/theme/tokens';

/** Opens the Log screen. Pass it to `Screen` as `floating`. */
export function LogButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label={t('log')}
      onPress={() => navigation.navigate('Log')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 144, minHeight: 52, borderRadius: radii.pill, boxShadow: shadows.floating },
});
