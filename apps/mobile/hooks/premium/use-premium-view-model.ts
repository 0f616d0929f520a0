import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import { hasPremium } from '@tallypaw/domain/documents/profile';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  useAccountSession,
  useIsOnline,
  useIsPremium,
  useProfile,
} from '@/hooks/account/use-account';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useServices } from '@/hooks/use-services';
import type { StorePurchase } from '@/lib/services/billing';
import { CallableError } from '@/lib/services/functions';
import { recordPurchases } from '@/stores/premium-actions';

const NOTICE_TONES = {
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'info',
  expired: 'warning',
  unconfirmed: 'warning',
  refused: 'negative',
  storeUnreachable: 'negative',
  otherAccount: 'negative',
  invalid: 'negative',
} as const;
type NoticeName = keyof typeof NOTICE_TONES;

const NOTICES_BY_REASON: Partial<Record<string, NoticeName>> = {
  'payment-pending': 'pending',
  'other-account': 'otherAccount',
  'invalid-purchase': 'invalid',
};

interface PremiumViewModel {
  isPremium: boolean;
  /** The formatted end of the paid period. Empty for a user who never subscribed. */
  paidUntil: string;
  /** The price with its period, such as "$2.99 a month". Null until the store has answered. */
  priceText: string | null;
  storeStatus: 'loading' | 'ready' | 'offline' | 'error';
  pendingAction: 'purchase' | 'restore' | null;
  notice: { message: string; tone: (typeof NOTICE_TONES)[NoticeName] } | null;
  purchase: () => void;
  restore: () => void;
  retryOffer: () => void;
  openManagement: () => void;
}

export function usePremiumViewModel(): PremiumViewModel {
  const { t } = useTranslation('premium');
  const services = useServices();
  const { billing, clock, haptics } = services;
  const session = useAccountSession();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const { premiumUntil } = useProfile();
  const { formatDate } = useDateFormat();
  const offerQuery = useQuery({
    queryKey: ['premiumOffer'],
    queryFn: () => billing.getOffer(),
    enabled: isOnline && !isPremium,
    retry: false,
  });

  async function confirmPurchases(purchases: StorePurchase[]): Promise<NoticeName | null> {
    if (purchases.length === 0) return 'nothingToRestore';
    const failure = await recordPurchases(session, services, purchases).catch((error) => error);
    if (failure instanceof CallableError) return NOTICES_BY_REASON[failure.reason] ?? 'unconfirmed';
    if (!hasPremium(session.getState().profile, clock.now())) return 'unconfirmed';
    haptics.play('success');
    return null;
  }

  const action = useMutation({
    async mutationFn(name: 'purchase' | 'restore'): Promise<NoticeName | null> {
      if (name === 'restore') return confirmPurchases(await billing.restore());
      const outcome = await billing.purchase();
      return outcome.status === 'purchased' ? confirmPurchases(outcome.purchases) : outcome.status;
    },
  });
  const management = useMutation({ mutationFn: () => billing.openManagement() });

  function getNoticeName(): NoticeName | null {
    if (management.isError) return 'storeUnreachable';
    if (isPremium) return null;
    if (action.isError) return 'storeUnreachable';
    return action.data ?? (premiumUntil === null ? null : 'expired');
  }

  function getStoreStatus(): PremiumViewModel['storeStatus'] {
    if (!isOnline) return 'offline';
    if (offerQuery.data) return 'ready';
    return offerQuery.isError && !offerQuery.isFetching ? 'error' : 'loading';
  }

  const paidUntil = premiumUntil === null ? '' : formatDate(formatIsoDate(new Date(premiumUntil)));
  const noticeName = getNoticeName();
  const offer = offerQuery.data;
  return {
    isPremium,
    paidUntil,
    priceText: offer
      ? t(`price.${offer.periodUnit}`, { price: offer.price, count: offer.periodCount })
      : null,
    storeStatus: getStoreStatus(),
    pendingAction: action.isPending ? action.variables : null,
    notice: noticeName && {
      message: t(`notice.${noticeName}`, { date: paidUntil }),
      tone: NOTICE_TONES[noticeName],
    },
    purchase: () => action.mutate('purchase'),
    restore: () => action.mutate('restore'),
    retryOffer: () => void offerQuery.refetch(),
    openManagement: () => management.mutate(),
  };
}
