import { z } from 'zod';

import { getChangedFields } from '../documents/changes';
import { profileSettingsSchema } from '../documents/profile';
import { getRateKey, rateSchema } from '../money/conversion';
import { currencyCodeSchema } from '../money/currency';
import { defineMutation } from './handler';

export const updateSettings = defineMutation({
  schema: z.object({ changes: profileSettingsSchema.partial() }),
  getReadKeys: () => [],
  apply: ({ changes }, { profile }) => ({
    profileChanges: getChangedFields(profile, changes),
    writes: [],
  }),
});

/** Sets one pair's rate in a rate table, or removes it when `rate` is null. */
export const setRate = defineMutation({
  schema: z.object({
    table: z.enum(['lastUsedRates', 'conversionRates']),
    sourceCurrency: currencyCodeSchema,
    targetCurrency: currencyCodeSchema,
    rate: rateSchema.nullable(),
  }),
  getReadKeys: () => [],
  apply({ table, sourceCurrency, targetCurrency, rate }, { profile }) {
    const rateKey = getRateKey(sourceCurrency, targetCurrency);
    const rates = { ...profile[table] };
    if (rate === null) delete rates[rateKey];
    else rates[rateKey] = rate;
    return { profileChanges: { [table]: rates }, writes: [] };
  },
});
