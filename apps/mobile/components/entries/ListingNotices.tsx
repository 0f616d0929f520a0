import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { Banner } from '@/components/ui/Banner';
import type { EntryListingView } from '@/hooks/entries/use-entry-listing';

/** Says why the entries or totals of `listing` are incomplete, if they are. */
export function ListingNotices({ listing }: { listing: EntryListingView }): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const { status, result, retry } = listing;
  return (
    <>
      {status === 'offline' && <Banner icon="offline" message={t('monthsOffline')} />}
      {status === 'error' && (
        <Banner
          tone="negative"
          message={t('loadFailed')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      <MissingRatePrompt currencies={[...(result?.missingCurrencies ?? [])]} />
    </>
  );
}
