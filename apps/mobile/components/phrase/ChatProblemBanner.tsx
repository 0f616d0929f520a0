import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ChatProblem } from '@/hooks/phrase/use-chat-view-model';

interface ChatProblemBannerProps {
  problem: ChatProblem;
  onResend: () => void;
  onRetrySave: () => void;
}

export function ChatProblemBanner({
  problem,
  onResend,
  onRetrySave,
}: ChatProblemBannerProps): ReactElement {
  const { t } = useTranslation(['phrase', 'common']);
  const label = t('common:retry');
  switch (problem) {
    case 'offline':
      return (
        <Banner
          icon="offline"
          title={t('common:needsConnection.title')}
          message={t('chat.offline')}
        />
      );
    case 'rateLimited':
      return <Banner tone="warning" message={t('chat.rateLimited')} />;
    case 'sendFailed':
      return (
        <Banner
          tone="negative"
          message={t('chat.sendFailed')}
          action={{ label, onPress: onResend }}
        />
      );
    case 'saveFailed':
      return (
        <Banner
          tone="negative"
          message={t('common:saveFailed')}
          action={{ label, onPress: onRetrySave }}
        />
      );
  }
}
