import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { NeedsConnectionState } from '@/components/ui/NeedsConnectionState';
import { PremiumPrompt } from '@/components/ui/PremiumPrompt';
import type { ReportSource } from '@/hooks/reports/use-report-source';

interface LedgerFallbackProps {
  status: ReportSource['status'];
  onRetry: () => void;
}

/** Shows why there are no figures. Renders nothing once they are ready. */
export function LedgerFallback({ status, onRetry }: LedgerFallbackProps): ReactElement | null {
  switch (status) {
    case 'locked':
      return <PremiumPrompt feature="reportHistory" />;
    case 'loading':
      return <LoadingState />;
    case 'offline':
      return <NeedsConnectionState onRetry={onRetry} />;
    case 'error':
      return <ErrorState onRetry={onRetry} />;
    case 'ready':
      return null;
  }
}
