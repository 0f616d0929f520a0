import { buildEntry } from '../support/build-documents';
import { seedAccount } from '../support/emulators';
import { TestPhone } from '../support/test-phone';

const DAMAGED_VALUE = '{"truncated';

async function openPhoneWithDamagedValue(keyPart: string) {
  const phone = await TestPhone.open(await seedAccount({ entries: [buildEntry()] }));
  phone.setOnline(false);
  await phone.log();
  const key = [...phone.storage.values.keys()].find((candidate) => candidate.includes(keyPart))!;
  phone.storage.values.set(key, DAMAGED_VALUE);
  await phone.restart();
  await phone.listEntries();
  return phone;
}

describe.each(['/entries/', '/outbox/', '/account'])('an unreadable %s value', (keyPart) => {
  it('is reported', async () => {
    const phone = await openPhoneWithDamagedValue(keyPart);
    expect(phone.state.unreadableKeys).toHaveLength(1);
  });

  it('is kept after a sync', async () => {
    const phone = await openPhoneWithDamagedValue(keyPart);
    await phone.sync();
    expect([...phone.storage.values.values()]).toContain(DAMAGED_VALUE);
  });
});

it.each(['/entries/', '/account'])(
  'restores an unreadable %s value from the server',
  async (key) => {
    const phone = await openPhoneWithDamagedValue(key);
    await phone.sync();
    expect(await phone.listEntries()).toHaveLength(2);
  },
);
