import { useNavigation } from '@react-navigation/native';
import { MAX_FEEDBACK_LENGTH } from '@tallypaw/domain/account/account-contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TitleBar } from '@/components/ui/TitleBar';
import { useContactViewModel } from '@/hooks/support/use-contact-view-model';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const navigation = useNavigation();
  const viewModel = useContactViewModel();
  const { failureMessage, isSending } = viewModel;
  const titleBar = <TitleBar title={t('contact.title')} leading="back" />;

  if (viewModel.isSent) {
    return (
      <Screen titleBar={titleBar}>
        <EmptyState
          mood="praise"
          title={t('contact.sentTitle')}
          message={t('contact.sentMessage')}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      titleBar={titleBar}
      footer={
        <>
          {failureMessage !== null && <Banner tone="negative" message={failureMessage} />}
          <Button label={t('contact.send')} isLoading={isSending} onPress={viewModel.sendMessage} />
        </>
      }
    >
      <ListSection footer={t('contact.footer')}>
        <TextField
          multiline
          label={t('contact.label')}
          placeholder={t('contact.placeholder')}
          value={viewModel.message}
          onChangeText={viewModel.setMessage}
          error={viewModel.messageError}
          maxLength={MAX_FEEDBACK_LENGTH}
          readOnly={isSending}
        />
      </ListSection>
    </Screen>
  );
}
