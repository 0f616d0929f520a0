import {
  extractEntriesContract,
  MAX_PHRASE_LENGTH,
  transcribePhraseContract,
} from '@tallypaw/domain/phrase/phrase-contracts';

import { seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const CONTEXT = { today: '2027-03-21', currency: 'USD', isDayFirst: false };
const RECORDING = { audioBase64: 'AAAA', format: 'm4a' };

async function setUp({ transcript = '', isAiEnabled = true } = {}) {
  const aiService = {
    complete: jest.fn().mockResolvedValue(null),
    transcribe: jest.fn().mockResolvedValue(transcript),
  };
  const backend = createTestBackend({ aiService });
  const user = await seedAccount({ profile: { isAiEnabled } });
  return {
    aiService,
    extract: (text) => backend.call(user, extractEntriesContract, { ...CONTEXT, text }),
    transcribe: (recording = RECORDING) =>
      backend.call(user, transcribePhraseContract, { ...CONTEXT, recording }),
  };
}

describe('extractEntries', () => {
  it('returns the purchases of a message', async () => {
    const { extract } = await setUp();
    expect((await extract('taxi 18 and lunch 12.40 yesterday')).purchases).toMatchObject([
      { amountMinor: 1800, note: 'Taxi', categoryKey: 'transport', date: '2027-03-20' },
      { amountMinor: 1240, note: 'Lunch', categoryKey: 'dining', date: '2027-03-20' },
    ]);
  });

  it('masks card numbers before the AI service sees the message', async () => {
    const { extract, aiService } = await setUp();
    await extract('9 at Okafor with 4111 1111 1111 1111');
    expect(aiService.complete.mock.calls[0][0].input.message).toBe('9 at Okafor with ••••');
  });

  it('sends nothing to an AI service that the user turned off', async () => {
    const { extract, aiService } = await setUp({ isAiEnabled: false });
    await extract('9 at Okafor & Sons');
    expect(aiService.complete).not.toHaveBeenCalled();
  });

  it('refuses a message over the length limit', async () => {
    const { extract } = await setUp();
    expect(await getRefusalReason(extract('a'.repeat(MAX_PHRASE_LENGTH + 1)))).toBe(
      'invalid-request',
    );
  });
});

describe('transcribePhrase', () => {
  it('parses the transcript', async () => {
    const { transcribe } = await setUp({ transcript: 'Twelve fifty for lunch.' });
    expect((await transcribe()).purchases).toMatchObject([
      { amountMinor: 1250, categoryKey: 'dining' },
    ]);
  });

  it('masks card numbers in the transcript', async () => {
    const { transcribe } = await setUp({ transcript: 'Lunch $12 on 4111-1111-1111-1111' });
    expect((await transcribe()).transcript).toBe('Lunch $12 on ••••');
  });

  it('keeps the recording from an AI service that the user turned off', async () => {
    const { transcribe, aiService } = await setUp({ isAiEnabled: false });
    expect(await getRefusalReason(transcribe())).toBe('ai-disabled');
    expect(aiService.transcribe).not.toHaveBeenCalled();
  });

  it('refuses a recording without words', async () => {
    const { transcribe } = await setUp({ transcript: ' ... ' });
    expect(await getRefusalReason(transcribe())).toBe('no-speech');
  });

  it('reports an AI service that gives no transcript', async () => {
    const { transcribe } = await setUp({ transcript: null });
    expect(await getRefusalReason(transcribe())).toBe('transcription-unavailable');
  });

  it('refuses an oversized recording', async () => {
    const { transcribe } = await setUp();
    const recording = { ...RECORDING, audioBase64: 'AAAA'.repeat(300_000) };
    expect(await getRefusalReason(transcribe(recording))).toBe('invalid-request');
  });
});
