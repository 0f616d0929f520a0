import { formatCode } from '../text/invitation-code';
import { shareCodeSchema } from './share-code';

describe('shareCodeSchema', () => {
  it('accepts a displayed code in lower case with surrounding spaces', () => {
    expect(shareCodeSchema.parse(` ${formatCode('ABCD2345').toLowerCase()} `)).toBe('ABCD2345');
  });

  it.each(['', 'ABCD234', 'ABCD23456', 'ABCD/345'])('rejects "%s"', (text) => {
    expect(shareCodeSchema.safeParse(text).success).toBe(false);
  });
});
