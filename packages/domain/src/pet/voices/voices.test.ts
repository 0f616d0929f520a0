import { PERSONALITIES } from '../../documents/pet';
import { REMINDER_DAY_COUNT } from '../reminder-plan';
import { getLineOfDay, VOICES } from './voices';

describe.each(PERSONALITIES)('the %s voice', (personality) => {
  const { replies, reminders } = VOICES[personality];

  it.each([
    ['concern', [...replies.overLimit, ...replies.unusuallyLarge]],
    ['praise', [...replies.streak, ...replies.underBudget]],
    ['neutral', replies.logged],
  ])('has at least eight distinct %s templates', (_tone, templates) => {
    expect(new Set(templates).size).toBeGreaterThanOrEqual(8);
  });

  it.each([
    ['overLimit', ['{category}', '{overage}']],
    ['unusuallyLarge', ['{category}', '{amount}']],
    ['streak', ['{streak}']],
    ['underBudget', ['{remaining}']],
    ['logged', ['{category}', '{amount}']],
    ['refund', ['{category}', '{amount}']],
    ['several', ['{count}']],
  ] as const)('names the cause in every %s template', (topic, placeholders) => {
    const incompleteTemplates = replies[topic].filter((template) =>
      placeholders.some((placeholder) => !template.includes(placeholder)),
    );

    expect(incompleteTemplates).toEqual([]);
  });

  it('has a distinct reminder for every scheduled day', () => {
    expect(new Set(reminders).size).toBe(REMINDER_DAY_COUNT);
  });

  it('has no figure or placeholder in a reminder', () => {
    expect(reminders.filter((line) => /[\d{]/.test(line))).toEqual([]);
  });
});

describe('getLineOfDay', () => {
  it('returns another line on the next day', () => {
    const lines = ['first', 'second'];

    expect(getLineOfDay(lines, '2026-12-31')).not.toBe(getLineOfDay(lines, '2027-01-01'));
  });
});
