import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetGroupScene } from '@/components/pet/PetGroupScene';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePremiumViewModel } from '@/hooks/premium/use-premium-view-model';

const SHOWCASE_PETS = (['fusion-ab', 'fusion-bc', 'fusion-ca'] as const).map((formId) => ({
  formId,
  palette: null,
}));

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const viewModel = usePremiumViewModel();
  const { isPremium, priceText, storeStatus, pendingAction, notice } = viewModel;
  const isBusy = pendingAction !== null || storeStatus === 'offline';

  const purchaseControls = (
    <>
      {storeStatus === 'offline' && <Banner icon="offline" message={t('offline')} />}
      {storeStatus === 'error' ? (
        <Banner
          tone="negative"
          message={t('notice.storeUnreachable')}
          action={{ label: t('common:retry'), onPress: viewModel.retryOffer }}
        />
      ) : (
        <Button
          label={priceText === null ? t('subscribe') : t('subscribeFor', { price: priceText })}
          isLoading={storeStatus === 'loading' || pendingAction === 'purchase'}
          isDisabled={isBusy}
          onPress={viewModel.purchase}
        />
      )}
      <AppText variant="secondary" align="center">
        {t('terms')}
      </AppText>
    </>
  );

  return (
    <Screen
      titleBar={<TitleBar title={t('title')} leading="close" />}
      footer={
        <>
          {notice && <Banner {...notice} />}
          {isPremium ? (
            <Button label={t('common:done')} onPress={navigation.goBack} />
          ) : (
            purchaseControls
          )}
        </>
      }
    >
      <PetGroupScene pets={SHOWCASE_PETS} />
      {isPremium ? (
        <Banner
          tone="positive"
          title={t('active.title')}
          message={t('active.message', { date: viewModel.paidUntil })}
        />
      ) : (
        <AppText role="heading" variant="title" align="center">
          {t('headline')}
        </AppText>
      )}
      <PremiumBenefits />
      <View style={styles.links}>
        {!isPremium && (
          <Button
            variant="plain"
            size="small"
            label={t(pendingAction === 'restore' ? 'restoring' : 'restore')}
            isDisabled={isBusy}
            onPress={viewModel.restore}
          />
        )}
        {viewModel.paidUntil !== '' && (
          <Button
            variant="plain"
            size="small"
            label={t('manage')}
            onPress={viewModel.openManagement}
          />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
