import { getHomeSpeech, isSleepingTime } from './home-speech';
import { VOICES } from './voices/voices';

const NOW = new Date(2026, 2, 21, 15);

function buildReply(createdAt) {
  return { id: 'entry', text: 'Well done.', tone: 'praise', createdAt: createdAt.getTime() };
}

describe('getHomeSpeech', () => {
  it('asks for the first log on a new account', () => {
    const speech = getHomeSpeech({ loggedDays: [], latestReply: null }, 'kind', NOW);

    expect(speech.text).toBe(VOICES.kind.firstLogRequest);
  });

  it('repeats a reply from today with its tone', () => {
    const profile = {
      loggedDays: ['2026-03-21'],
      latestReply: buildReply(new Date(2026, 2, 21, 8)),
    };

    expect(getHomeSpeech(profile, 'kind', NOW)).toEqual({ text: 'Well done.', tone: 'praise' });
  });

  it('greets instead of repeating a reply from yesterday', () => {
    const profile = {
      loggedDays: ['2026-03-20'],
      latestReply: buildReply(new Date(2026, 2, 20, 8)),
    };

    expect(VOICES.kind.greetings).toContain(getHomeSpeech(profile, 'kind', NOW).text);
  });

  it('welcomes the user back after a lapsed streak', () => {
    const speech = getHomeSpeech({ loggedDays: ['2026-03-10'], latestReply: null }, 'strict', NOW);

    expect(speech).toEqual({ text: VOICES.strict.lapsedStreak, tone: 'neutral' });
  });
});

describe('isSleepingTime', () => {
  it.each([
    [22, false],
    [23, true],
    [5, true],
    [6, false],
  ])('at hour %i returns %s', (hour, expected) => {
    expect(isSleepingTime(new Date(2026, 2, 21, hour))).toBe(expected);
  });
});
