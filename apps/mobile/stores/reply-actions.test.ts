import { REPLY_TIMEOUT_MS } from '@tallypaw/domain/pet/pet-contracts';

import { fetchReplyText } from './reply-actions';

const REQUEST = { draft: 'Template line' };

function createClient(delayMs, text) {
  return { call: () => new Promise((resolve) => setTimeout(() => resolve({ text }), delayMs)) };
}

async function getReplyText(client) {
  const replyText = fetchReplyText(client, REQUEST);
  await jest.runAllTimersAsync();
  return replyText;
}

describe('fetchReplyText', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('returns an AI line that arrives just within the timeout', async () => {
    expect(await getReplyText(createClient(REPLY_TIMEOUT_MS - 1, 'AI line'))).toBe('AI line');
  });

  it('returns the template when the AI line arrives after the timeout', async () => {
    expect(await getReplyText(createClient(REPLY_TIMEOUT_MS + 1, 'AI line'))).toBe('Template line');
  });

  it('returns the template when the function has no line', async () => {
    expect(await getReplyText(createClient(0, null))).toBe('Template line');
  });

  it('returns the template when the call fails', async () => {
    const client = { call: () => Promise.reject(new Error('offline')) };
    expect(await getReplyText(client)).toBe('Template line');
  });
});
