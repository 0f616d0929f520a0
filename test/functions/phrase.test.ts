import {
  extractEntriesContract,
  MAX_PHRASE_LENGTH,
  transcribePhraseContract,
} from '@tallypaw/domain/phrase/phrase-contracts';

import { seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const CONTEXT = { today: '2027-03-21', currency: 'USD', isDayFirst: false };
const RECORDING = { audioBase64: 'AAAA', format: 'm4a' };

async function createPhraseClient({ transcript = '', isAiEnabled = true } = {}) {
  const aiService = {
    complete: jest.fn().mockResolvedValue(null),
    transcribe: jest.fn().mockResolvedValue(transcript),
  };
  const backend = createTestBackend({ aiService });
  const user = await seedAccount({ profile: { isAiEnabled } });
  return {
    aiService,
    extractEntries: (text) => backend.call(user, extractEntriesContract, { ...CONTEXT, text }),
    transcribePhrase: (recording = RECORDING) =>
      backend.call(user, transcribePhraseContract, { ...CONTEXT, recording }),
  };
}

describe('extractEntries', () => {
  it('returns the purchases of a message', async () => {
    const { extractEntries } = await createPhraseClient();
    expect((await extractEntries('taxi 18 and lunch 12.40 yesterday')).purchases).toMatchObject([
      { amountMinor: 1800, note: 'Taxi', categoryKey: 'transport', date: '2027-03-20' },
      { amountMinor: 1240, note: 'Lunch', categoryKey: 'dining', date: '2027-03-20' },
    ]);
  });

  it('masks card numbers before the AI service sees the message', async () => {
    const { extractEntries, aiService } = await createPhraseClient();
    await extractEntries('9 at Okafor with 4111 1111 1111 1111');
    expect(aiService.complete.mock.calls[0][0].input.message).toBe('9 at Okafor with ••••');
  });

  it('sends nothing to an AI service that the user turned off', async () => {
    const { extractEntries, aiService } = await createPhraseClient({ isAiEnabled: false });
    await extractEntries('9 at Okafor & Sons');
    expect(aiService.complete).not.toHaveBeenCalled();
  });

  it('refuses a message over the length limit', async () => {
    const { extractEntries } = await createPhraseClient();
    expect(await getRefusalReason(extractEntries('a'.repeat(MAX_PHRASE_LENGTH + 1)))).toBe(
      'invalid-request',
    );
  });
});

describe('transcribePhrase', () => {
  it('parses the transcript', async () => {
    const { transcribePhrase } = await createPhraseClient({
      transcript: 'Twelve fifty for lunch.',
    });
    expect((await transcribePhrase()).purchases).toMatchObject([
      { amountMinor: 1250, categoryKey: 'dining' },
    ]);
  });

  it('masks card numbers in the transcript', async () => {
    const { transcribePhrase } = await createPhraseClient({
      transcript: 'Lunch $12 on 4111-1111-1111-1111',
    });
    expect((await transcribePhrase()).transcript).toBe('Lunch $12 on ••••');
  });

  it('keeps the recording from an AI service that the user turned off', async () => {
    const { transcribePhrase, aiService } = await createPhraseClient({ isAiEnabled: false });
    expect(await getRefusalReason(transcribePhrase())).toBe('ai-disabled');
    expect(aiService.transcribe).not.toHaveBeenCalled();
  });

  it('refuses a recording without words', async () => {
    const { transcribePhrase } = await createPhraseClient({ transcript: ' ... ' });
    expect(await getRefusalReason(transcribePhrase())).toBe('no-speech');
  });

  it('reports an AI service that gives no transcript', async () => {
    const { transcribePhrase } = await createPhraseClient({ transcript: null });
    expect(await getRefusalReason(transcribePhrase())).toBe('transcription-unavailable');
  });

  it('refuses an oversized recording', async () => {
    const { transcribePhrase } = await createPhraseClient();
    const recording = { ...RECORDING, audioBase64: 'AAAA'.repeat(300_000) };
    expect(await getRefusalReason(transcribePhrase(recording))).toBe('invalid-request');
  });
});
