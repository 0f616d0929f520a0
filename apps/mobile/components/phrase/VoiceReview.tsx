import type { Purchase } from '@tallypaw/domain/phrase/phrase-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailedForm } from '@/components/log/DetailedForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePurchaseForm } from '@/hooks/phrase/use-purchase-form';
import {
  useVoiceReviewViewModel,
  type VoiceReviewViewModel,
} from '@/hooks/phrase/use-voice-review-view-model';

import { PetBubble, UserBubble } from './ChatBubbles';

interface VoiceReviewProps {
  transcript: string;
  purchases: readonly Purchase[];
  onRecordAgain: () => void;
}

interface PurchaseReviewProps extends VoiceReviewProps {
  purchase: Purchase;
  viewModel: VoiceReviewViewModel;
}

function PurchaseReview({
  transcript,
  purchases,
  purchase,
  viewModel,
  onRecordAgain,
}: PurchaseReviewProps): ReactElement {
  const { t } = useTranslation(['phrase', 'common']);
  const form = usePurchaseForm(purchase);
  const { index, isLast, isSaving } = viewModel;
  const hasSteps = purchases.length > 1;

  function formatQuestion(): string {
    if (purchase.amountMinor === null) return t('voice.checkAmount');
    return form.formState.defaultValues?.categoryId ? t('voice.check') : t('voice.checkCategory');
  }

  const question = formatQuestion();
  const stepValues = { number: index + 1, total: purchases.length, question };
  return (
    <Screen
      titleBar={
        <TitleBar
          title={t('voice.title')}
          leading="close"
          actions={
            <IconButton
              icon="microphone"
              label={t('voice.recordAgain')}
              isDisabled={isSaving}
              onPress={onRecordAgain}
            />
          }
        />
      }
      footer={
        <>
          {viewModel.hasSaveFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
          {hasSteps && (
            <Button
              variant="secondary"
              label={t('voice.skip')}
              isDisabled={isSaving}
              onPress={viewModel.skipPurchase}
            />
          )}
          <Button
            label={isLast ? t('common:save') : t('voice.saveAndNext')}
            isLoading={isSaving}
            onPress={() => void form.handleSubmit((fields) => viewModel.savePurchase(fields))()}
          />
        </>
      }
    >
      <UserBubble text={transcript} />
      <PetBubble text={hasSteps ? t('voice.checkStep', stepValues) : question} />
      <DetailedForm form={form} />
    </Screen>
  );
}

/** Shows the transcript and, one at a time, its purchases for the user to confirm. */
export function VoiceReview(props: VoiceReviewProps): ReactElement | null {
  const viewModel = useVoiceReviewViewModel(props.purchases.length);
  const purchase = props.purchases[viewModel.index];
  if (!purchase) return null;
  return (
    <PurchaseReview key={viewModel.index} {...props} purchase={purchase} viewModel={viewModel} />
  );
}
