import { getClientAddress } from './client-address';

describe('getClientAddress', () => {
  it('ignores the addresses that the caller supplied', () => {
    const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' };
    expect(getClientAddress({ headers, ip: '198.51.100.1' })).toBe('203.0.113.7');
  });

  it('uses the socket address without a proxy', () => {
    expect(getClientAddress({ headers: {}, ip: '127.0.0.1' })).toBe('127.0.0.1');
  });
});
