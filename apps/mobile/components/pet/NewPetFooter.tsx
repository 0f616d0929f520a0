import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/account/use-account';

interface NewPetFooterProps extends ButtonAction {
  isLoading: boolean;
  errorMessage: string | undefined;
}

/** The action of a screen that needs the server, under the reason why it failed or cannot run. */
export function NewPetFooter({ errorMessage, ...buttonProps }: NewPetFooterProps): ReactElement {
  const { t } = useTranslation('pet');
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <Banner icon="offline" message={t('errors.offline')} />}
      {isOnline && errorMessage !== undefined && <Banner tone="negative" message={errorMessage} />}
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
