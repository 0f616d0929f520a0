import { countDaysBetween } from '../calendar/dates';
import type { CategoryKey } from '../documents/category';
import type { Entry } from '../documents/entry';
import { getPeriod } from '../spending/spending-history';
import {
  getNoteKey,
  groupPurchases,
  listPurchases,
  sumPurchases,
  type Pattern,
  type PatternInput,
  type Purchase,
} from './pattern';

const SUBSCRIPTIONS_ID: CategoryKey = 'subscriptions';
/** Excluded from price rises, since a rent increase cannot be reversed. */
const HOUSING_ID: CategoryKey = 'housing';

const MIN_SUBSCRIPTION_COUNT = 3;
const MIN_PRICE_RISE_RATIO = 1.03;
const MIN_BILLING_GAP_DAYS = 25;
const MAX_BILLING_GAP_DAYS = 35;

function getBillKey(entry: Entry): string {
  return entry.recurringId ?? getNoteKey(entry);
}

export function findStackedSubscriptions({ entries, today, target }: PatternInput): Pattern[] {
  const charges = listPurchases(getPeriod(entries, today, 0).entries, target).filter(
    ({ entry }) => entry.categoryId === SUBSCRIPTIONS_ID,
  );
  // A charge without a note cannot be matched with another, so it counts as its own subscription.
  const subscriptions = [
    ...groupPurchases(charges, (entry) => getBillKey(entry) || entry.id).values(),
  ];
  const [cheapest] = subscriptions.sort((left, right) => sumPurchases(left) - sumPurchases(right));
  if (cheapest === undefined || subscriptions.length < MIN_SUBSCRIPTION_COUNT) return [];
  return [
    {
      kind: 'stackedSubscriptions',
      categoryId: SUBSCRIPTIONS_ID,
      subscriptionCount: subscriptions.length,
      totalMinor: sumPurchases(charges),
      name: cheapest[0].entry.note,
      monthlySavingMinor: sumPurchases(cheapest),
    },
  ];
}

/** A bill recurs monthly, and is either marked as one or had the same price twice before. */
function isBill(latest: Entry, previous: Entry, earlier: Purchase | undefined): boolean {
  const gapDays = countDaysBetween(previous.date, latest.date);
  const hasFixedPrice =
    latest.recurringId !== null ||
    latest.categoryId === SUBSCRIPTIONS_ID ||
    earlier?.entry.amountMinor === previous.amountMinor;
  return hasFixedPrice && gapDays >= MIN_BILLING_GAP_DAYS && gapDays <= MAX_BILLING_GAP_DAYS;
}

export function findPriceRises({ entries, today, target }: PatternInput): Pattern[] {
  const { range } = getPeriod(entries, today, 0);
  const groups = groupPurchases(listPurchases(entries, target), getBillKey);

  return [...groups.values()].flatMap<Pattern>(([latest, previous, earlier]) => {
    const { entry } = latest;
    if (previous === undefined || entry.date < range.start || entry.categoryId === HOUSING_ID) {
      return [];
    }
    // Prices are compared in the billed currency, so that a moving exchange rate is no price rise.
    const priceRatio = entry.amountMinor / previous.entry.amountMinor;
    const hasRisen =
      entry.currency === previous.entry.currency && priceRatio >= MIN_PRICE_RISE_RATIO;
    if (!hasRisen || !isBill(entry, previous.entry, earlier)) return [];
    const previousMinor = Math.round(latest.spendMinor / priceRatio);
    return {
      kind: 'priceRise',
      categoryId: entry.categoryId,
      name: entry.note,
      previousMinor,
      currentMinor: latest.spendMinor,
      monthlySavingMinor: latest.spendMinor - previousMinor,
    };
  });
}
