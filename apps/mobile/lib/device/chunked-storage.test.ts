import { createSecureStorageStandIn } from '../../../../dev/mobile/stand-ins/secure-storage';
import { createChunkedStorage } from './chunked-storage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = '😀'.repeat(1200);

function setUp() {
  const values = new Map<string, string>();
  const store = createSecureStorageStandIn(values);
  return { values, store, storage: createChunkedStorage(store) };
}

describe('createChunkedStorage', () => {
  it('returns a value that spans several chunks', async () => {
    const { storage } = setUp();
    await storage.setItem(FIREBASE_KEY, LONG_VALUE);
    expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  it('stores no chunk above 2,000 bytes', async () => {
    const { storage, values } = setUp();
    await storage.setItem(FIREBASE_KEY, LONG_VALUE);
    expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBe(2000);
  });

  it('uses only the key characters that expo-secure-store accepts', async () => {
    const { storage, values } = setUp();
    await storage.setItem(FIREBASE_KEY, 'value');
    expect([...values.keys()].join('')).toMatch(/^[\w.-]+$/);
  });

  it('keeps the old value when a write is interrupted', async () => {
    const { storage, store } = setUp();
    await storage.setItem('key', 'old');
    const { setItem } = store;
    jest.spyOn(store, 'setItem').mockImplementationOnce(setItem).mockRejectedValue(new Error());

    await storage.setItem('key', LONG_VALUE).catch(() => undefined);

    expect(await storage.getItem('key')).toBe('old');
  });

  it('leaves nothing behind after overwriting and removing a value', async () => {
    const { storage, values } = setUp();
    await storage.setItem('key', LONG_VALUE);
    await storage.setItem('key', 'short');
    await storage.removeItem('key');
    expect(values.size).toBe(0);
  });
});
