import type { AiService } from './ai-service';
import { rewordDrafts } from './reword-drafts';

const DRAFT = '$1,250.00 on Housing, 7 days in a row.';

function rewordWithAnswer(lines: string[] | null, drafts = [DRAFT], context = {}) {
  const aiService = { reword: async () => lines } as AiService;
  return rewordDrafts(aiService, {
    instructions: '',
    drafts,
    context,
    maxLength: 60,
    timeoutMs: 1,
  });
}

describe('rewordDrafts', () => {
  it.each(['Rent is $1,250.00!', 'Rent is $1,250.', 'Seven days straight!', 'A big one.'])(
    'keeps %j, whose numbers were supplied',
    async (line) => expect(await rewordWithAnswer([line])).toEqual([line]),
  );

  it.each([
    '$1,250.50 on rent.',
    '$250 on rent.',
    '8 days!',
    'Eight days!',
    '$7k!',
    'Half gone.',
    '８ days',
  ])('discards %j, which invents a number', async (line) =>
    expect(await rewordWithAnswer([line])).toEqual([null]),
  );

  it('accepts a number from the context', async () => {
    expect(await rewordWithAnswer(['Day 20 already.'], [DRAFT], { dayOfMonth: 20 })).toEqual([
      'Day 20 already.',
    ]);
  });

  it('discards a number that belongs to another draft', async () => {
    expect(await rewordWithAnswer(['Save $9.', 'Save $9.'], ['$5', '$9'])).toEqual([
      null,
      'Save $9.',
    ]);
  });

  it.each([[['x'.repeat(61)]], [[' ']], [['One.', 'Too many.']], [null]])(
    'discards the unusable answer %j',
    async (lines) => expect(await rewordWithAnswer(lines)).toEqual([null]),
  );
});
