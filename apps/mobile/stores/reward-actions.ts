import { getTrailingRange, isDateInRange } from '@tallypaw/domain/calendar/dates';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { RewardContext } from '@tallypaw/domain/mutations/rewards';
import { ESSENTIALS_DAY_COUNT, getEssentialsShare } from '@tallypaw/domain/pet/evolution';

import type { AccountSession } from './account-session';

/** Collects what an evolution depends on. `newEntries` are about to be saved and count too. */
export async function getRewardContext(
  session: AccountSession,
  newEntries: readonly Entry[] = [],
): Promise<RewardContext> {
  const { today } = session.refreshToday();
  const range = getTrailingRange(today, ESSENTIALS_DAY_COUNT);
  const savedEntries = await session.loadEntries(range);
  const entries = savedEntries.concat(newEntries.filter(({ date }) => isDateInRange(date, range)));
  const { activePet, categories, profile } = session.getState();
  return {
    petId: activePet.id,
    day: today,
    timestamp: session.services.clock.now().getTime(),
    essentialsShare: getEssentialsShare(entries, categories, profile),
  };
}

export async function feedPet(session: AccountSession): Promise<void> {
  await session.dispatch({ type: 'feedPet', reward: await getRewardContext(session) });
}

export async function logNoSpendDay(session: AccountSession): Promise<void> {
  await session.dispatch({ type: 'logNoSpendDay', reward: await getRewardContext(session) });
}
