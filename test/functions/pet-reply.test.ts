import { generatePetReplyContract } from '@tallypaw/domain/pet/pet-contracts';
import { VOICES } from '@tallypaw/domain/pet/voices/voices';

import { seedAccount } from '../support/emulators';
import { createTestBackend } from '../support/test-backend';

const REQUEST = {
  personality: 'strict',
  subject: { topic: 'overLimit', values: { amount: '$10', category: 'Dining', overage: '$5' } },
  draft: 'Dining: $5 over the limit. Hold the line from here.',
  note: 'Noodle House',
} as const;

async function generateReply(aiLines, { profile = {}, request = {} } = {}) {
  const reword = jest.fn().mockResolvedValue(aiLines);
  const backend = createTestBackend({ aiService: { reword } });
  const user = await seedAccount({ profile });
  const { text } = await backend.call(user, generatePetReplyContract, { ...REQUEST, ...request });
  return { text, aiRequest: reword.mock.calls[0]?.[0] };
}

describe('generatePetReply', () => {
  it('returns the AI service’s line', async () => {
    const { text } = await generateReply(['Noodles, $10. Dining is $5 over. Regroup.']);
    expect(text).toBe('Noodles, $10. Dining is $5 over. Regroup.');
  });

  it('gives the AI service the personality’s voice and the facts', async () => {
    const { aiRequest } = await generateReply(['Regroup.']);
    expect(aiRequest).toMatchObject({
      instructions: expect.stringContaining(VOICES.strict.styleGuide),
      context: { ...REQUEST.subject.values, note: 'Noodle House' },
    });
  });

  it('keeps the user’s text out of the instructions', async () => {
    const { aiRequest } = await generateReply(['Regroup.']);
    expect(aiRequest.instructions).not.toMatch(/Noodle House|Dining/);
  });

  it('masks a card number in the note', async () => {
    const request = { note: 'card 4111 1111 1111 1111' };
    const { aiRequest } = await generateReply(['Regroup.'], { request });
    expect(aiRequest.context.note).toBe('card ••••');
  });

  it('discards a line with a figure that was not supplied', async () => {
    expect((await generateReply(['Dining is $50 over.'])).text).toBeNull();
  });

  it('returns no line when the AI service fails', async () => {
    expect((await generateReply(null)).text).toBeNull();
  });

  it('sends nothing to the AI service when the user has turned it off', async () => {
    const result = await generateReply(['Regroup.'], { profile: { isAiEnabled: false } });
    expect(result).toEqual({ text: null, aiRequest: undefined });
  });
});
