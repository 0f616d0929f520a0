import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DATE_ORDERS } from '@tallypaw/domain/calendar/date-cell';
import { formatIsoDate, isoDateSchema } from '@tallypaw/domain/calendar/dates';
import { currencyCodeSchema } from '@tallypaw/domain/money/currency';
import { readReceiptPhoto } from '@tallypaw/functions/recognition/read-photo';
import { z } from 'zod';

const USAGE = 'usage: evaluate:receipts DIRECTORY (with the images and labels.json)';

const labelSchema = z.object({
  file: z.string(),
  dateOrder: z.enum(DATE_ORDERS),
  currency: currencyCodeSchema.default('USD'),
  total: z.string(),
  date: isoDateSchema.nullable(),
  items: z.array(z.object({ amount: z.string() })).default([]),
  /** Items are scored only where the labelled amounts sum to the subtotal or total. */
  itemsReconcile: z.boolean().default(false),
});

interface ReceiptScore {
  file: string;
  isTotalCorrect: boolean;
  isDateCorrect: boolean;
  matchedItemCount: number;
  /** The labelled items plus the recognised ones. */
  comparedItemCount: number;
  seconds: number;
}

function countMatches(expectedAmounts: string[], actualAmounts: string[]): number {
  const unmatched = expectedAmounts.map(Number);
  for (const amount of actualAmounts.map(Number)) {
    if (unmatched.includes(amount)) unmatched.splice(unmatched.indexOf(amount), 1);
  }
  return expectedAmounts.length - unmatched.length;
}

async function scoreReceipt(
  directory: string,
  label: z.infer<typeof labelSchema>,
): Promise<ReceiptScore> {
  const bytes = await readFile(path.join(directory, label.file));
  const startMs = performance.now();
  const result = await readReceiptPhoto(bytes, {
    dateOrder: label.dateOrder,
    defaultCurrency: label.currency,
    today: formatIsoDate(new Date()),
  });
  const seconds = (performance.now() - startMs) / 1000;

  const receipt = result.status === 'read' ? result.receipt : null;
  const listAmounts = (items: { amount: string }[] = []): string[] =>
    label.itemsReconcile ? items.map((item) => item.amount) : [];
  const expectedAmounts = listAmounts(label.items);
  const actualAmounts = listAmounts(receipt?.items);
  return {
    file: label.file,
    isTotalCorrect: Number(receipt?.total) === Number(label.total),
    isDateCorrect: receipt?.date === label.date,
    matchedItemCount: countMatches(expectedAmounts, actualAmounts),
    comparedItemCount: expectedAmounts.length + actualAmounts.length,
    seconds,
  };
}

function summarizeScores(scores: ReceiptScore[]): object {
  const sumScores = (getValue: (score: ReceiptScore) => number | boolean): number =>
    scores.reduce((sum, score) => sum + Number(getValue(score)), 0);
  const seconds = scores.map((score) => score.seconds).sort((first, second) => first - second);
  return {
    receiptCount: scores.length,
    totalAccuracy: sumScores((score) => score.isTotalCorrect) / scores.length,
    dateAccuracy: sumScores((score) => score.isDateCorrect) / scores.length,
    itemAmountF1:
      (2 * sumScores((score) => score.matchedItemCount)) /
      sumScores((score) => score.comparedItemCount),
    medianSeconds: seconds[Math.floor(seconds.length / 2)],
    peakMemoryMegabytes: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}

/** Prints one JSON line per receipt, then the summary. */
async function evaluateReceipts(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error(USAGE);
  const labelsJson = await readFile(path.join(directory, 'labels.json'), 'utf8');
  const scores: ReceiptScore[] = [];
  for (const label of z.array(labelSchema).min(1).parse(JSON.parse(labelsJson))) {
    const score = await scoreReceipt(directory, label);
    console.log(JSON.stringify(score));
    scores.push(score);
  }
  console.log(JSON.stringify(summarizeScores(scores)));
}

evaluateReceipts(process.argv[2]).catch((error: Error) => {
  console.error(`evaluate:receipts: ${error.message}`);
  process.exitCode = 1;
});
