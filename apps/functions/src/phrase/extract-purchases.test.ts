import { extractPurchases } from './extract-purchases';

const CONTEXT = { today: '2027-03-21', currency: 'EUR', isDayFirst: true };
const AI_PURCHASE = {
  amountText: '12,50',
  date: '2027-03-20',
  note: 'Mittagessen',
  categoryKey: 'dining',
  isRefund: false,
};

async function runExtraction(text, aiPurchases) {
  const complete = jest.fn().mockResolvedValue(aiPurchases && { purchases: aiPurchases });
  const purchases = await extractPurchases(text, CONTEXT, async () => ({ complete }));
  return { purchases, complete };
}

describe('extractPurchases', () => {
  it('sends nothing to the AI service when the parser read everything', async () => {
    const { complete } = await runExtraction('lunch 12', []);
    expect(complete).not.toHaveBeenCalled();
  });

  it('takes the category and date of an unread phrase from the AI service', async () => {
    const { purchases } = await runExtraction('gestern Mittagessen 12,50', [AI_PURCHASE]);
    expect(purchases).toMatchObject([
      { amountMinor: 1250, categoryKey: 'dining', date: '2027-03-20' },
    ]);
  });

  it('discards an amount that the message does not contain', async () => {
    const { purchases } = await runExtraction('Mittagessen', [AI_PURCHASE]);
    expect(purchases).toMatchObject([{ amountMinor: null }]);
  });

  it('discards an amount that is only part of a number', async () => {
    const { purchases } = await runExtraction('Mittagessen 112,50', [AI_PURCHASE]);
    expect(purchases).toMatchObject([{ amountMinor: 11250 }]);
  });

  it('replaces a date after tomorrow by today', async () => {
    const { purchases } = await runExtraction('Mittagessen 12,50', [
      { ...AI_PURCHASE, date: '2028-01-01' },
    ]);
    expect(purchases).toMatchObject([{ date: CONTEXT.today }]);
  });

  it('keeps the parsed purchases when the AI service leaves one out', async () => {
    const { purchases } = await runExtraction('Mittagessen 12,50 and taxi 8', [AI_PURCHASE]);
    expect(purchases.map(({ amountMinor }) => amountMinor)).toEqual([1250, 800]);
  });

  it('keeps the parsed purchases when the AI service fails', async () => {
    const { purchases } = await runExtraction('9 at Okafor & Sons', null);
    expect(purchases).toMatchObject([{ amountMinor: 900, categoryKey: null }]);
  });
});
