import { extractSignInCode } from './sign-in-contracts';

describe('extractSignInCode', () => {
  it.each([
    ['48', '48'],
    ['482 913', '482913'],
    ['Expires in 10 minutes: 048291', '048291'],
    ['4829137', '482913'],
    ['code', ''],
  ])('reads %j as %j', (text, expectedCode) => {
    expect(extractSignInCode(text)).toBe(expectedCode);
  });
});
