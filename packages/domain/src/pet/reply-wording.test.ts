import { buildEntry } from '../../../../test/support/build-documents';
import { DEFAULT_CATEGORIES } from '../documents/category';
import { PERSONALITIES } from '../documents/pet';
import { draftReply, getReplySubject, selectAnsweredEntry } from './reply-wording';
import { VOICES } from './voices/voices';

const ROUTINE_FACTS = {
  tone: 'neutral',
  cause: 'routine',
  streakDays: 1,
  categoryLimit: null,
  overallLimit: null,
  averageMinor: null,
};
const FACTS_BY_TOPIC = {
  overLimit: { cause: 'overLimit', categoryLimit: { categoryId: 'dining', remainingMinor: -500 } },
  unusuallyLarge: { cause: 'unusuallyLarge', averageMinor: 325 },
  streak: { cause: 'streak', streakDays: 14 },
  underBudget: { cause: 'underBudget', overallLimit: { remainingMinor: 64230 } },
};

function buildEvaluatedEntry(facts = {}, entry = {}) {
  return {
    entry: buildEntry({ amountMinor: 1250, ...entry }),
    facts: { ...ROUTINE_FACTS, ...facts },
  };
}

function getSubject(evaluatedEntry, entryCount = 1) {
  return getReplySubject(evaluatedEntry, {
    entryCount,
    categories: DEFAULT_CATEGORIES,
    defaultCurrency: 'USD',
    locale: 'en-US',
  });
}

describe('getReplySubject', () => {
  it('names the amount and category of a routine entry', () => {
    expect(getSubject(buildEvaluatedEntry())).toEqual({
      topic: 'logged',
      values: { amount: '$12.50', category: 'Groceries' },
    });
  });

  it('names a foreign amount in its own currency', () => {
    const subject = getSubject(buildEvaluatedEntry({}, { amountMinor: 1500, currency: 'JPY' }));

    expect(subject.values.amount).toBe('¥1,500');
  });

  it('names the exceeded category, which can be an item’s', () => {
    const subject = getSubject(buildEvaluatedEntry(FACTS_BY_TOPIC.overLimit));

    expect(subject.values).toMatchObject({ category: 'Dining', overage: '$5' });
  });

  it('describes a refund as a refund on a streak day', () => {
    const subject = getSubject(buildEvaluatedEntry(FACTS_BY_TOPIC.streak, { isRefund: true }));

    expect(subject.topic).toBe('refund');
  });

  it('counts several routine entries', () => {
    expect(getSubject(buildEvaluatedEntry(), 1200)).toEqual({
      topic: 'several',
      values: { count: '1,200' },
    });
  });

  it('keeps the concern when several entries are answered at once', () => {
    expect(getSubject(buildEvaluatedEntry(FACTS_BY_TOPIC.overLimit), 3).topic).toBe('overLimit');
  });
});

describe('selectAnsweredEntry', () => {
  it('prefers concern to praise', () => {
    const concern = buildEvaluatedEntry(FACTS_BY_TOPIC.unusuallyLarge);

    expect(selectAnsweredEntry([concern, buildEvaluatedEntry(FACTS_BY_TOPIC.streak)])).toBe(
      concern,
    );
  });

  it('prefers the last of entries with the same cause', () => {
    const last = buildEvaluatedEntry();

    expect(selectAnsweredEntry([buildEvaluatedEntry(), last])).toBe(last);
  });
});

describe('draftReply', () => {
  const subjects = [
    ...Object.values(FACTS_BY_TOPIC).map((facts) => getSubject(buildEvaluatedEntry(facts))),
    getSubject(buildEvaluatedEntry()),
    getSubject(buildEvaluatedEntry({}, { isRefund: true })),
    getSubject(buildEvaluatedEntry(), 2),
  ];

  describe.each(PERSONALITIES)('for a %s pet', (personality) => {
    it.each(subjects)('uses every $topic template before repeating one', (subject) => {
      const templateCount = VOICES[personality].replies[subject.topic].length;
      const texts = new Set();
      let history = {};

      for (let index = 0; index < templateCount; index += 1) {
        const draft = draftReply(personality, subject, history);
        texts.add(draft.text);
        history = draft.history;
      }

      expect(texts.size).toBe(templateCount);
    });
  });
});
