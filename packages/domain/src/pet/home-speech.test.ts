import { getHomeSpeech, isPetAsleep } from './home-speech';
import { VOICES } from './voices/voices';

const TODAY = '2026-03-21';

function buildReply(createdAt) {
  return { id: 'entry', text: 'Well done.', tone: 'praise', createdAt: createdAt.getTime() };
}

describe('getHomeSpeech', () => {
  it('asks for the first log on a new account', () => {
    const speech = getHomeSpeech({ loggedDays: [], latestReply: null }, 'kind', TODAY);

    expect(speech.text).toBe(VOICES.kind.firstLogRequest);
  });

  it('repeats a reply from today with its tone', () => {
    const profile = {
      loggedDays: ['2026-03-21'],
      latestReply: buildReply(new Date(2026, 2, 21, 8)),
    };

    expect(getHomeSpeech(profile, 'kind', TODAY)).toEqual({ text: 'Well done.', tone: 'praise' });
  });

  it('greets instead of repeating a reply from yesterday', () => {
    const profile = {
      loggedDays: ['2026-03-20'],
      latestReply: buildReply(new Date(2026, 2, 20, 8)),
    };

    expect(VOICES.kind.greetings).toContain(getHomeSpeech(profile, 'kind', TODAY).text);
  });

  it('welcomes the user back after a lapsed streak', () => {
    const speech = getHomeSpeech(
      { loggedDays: ['2026-03-10'], latestReply: null },
      'strict',
      TODAY,
    );

    expect(speech).toEqual({ text: VOICES.strict.lapsedStreak, tone: 'neutral' });
  });
});

describe('isPetAsleep', () => {
  it.each([
    [22, false],
    [23, true],
    [5, true],
    [6, false],
  ])('at hour %i returns %s', (hour, expected) => {
    expect(isPetAsleep(new Date(2026, 2, 21, hour), 0)).toBe(expected);
  });

  it('keeps the pet awake at night just after an entry', () => {
    const entryTime = new Date(2026, 2, 21, 23, 25).getTime();

    expect(isPetAsleep(new Date(2026, 2, 21, 23, 30), entryTime)).toBe(false);
  });
});
