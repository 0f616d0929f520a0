import { rewordTips } from './reword-tips';

const TIP = { kind: 'risingCategory', advice: 'Set a limit of $120 on Dining.' };

async function getAdvice(answer) {
  const [tip] = await rewordTips({ reword: async () => answer }, [TIP], 'kind');
  return tip.advice;
}

describe('rewordTips', () => {
  it('uses wording that keeps to the supplied figures', async () => {
    expect(await getAdvice(['Shall we try $120?'])).toBe('Shall we try $120?');
  });

  it.each([
    ['contains an invented figure', ['You could save $500.']],
    ['has the wrong line count', ['One.', 'Another.']],
    ['is late or malformed', null],
  ])('keeps the template when the answer %s', async (_description, answer) => {
    expect(await getAdvice(answer)).toBe(TIP.advice);
  });
});
