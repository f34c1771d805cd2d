import { createFakeBilling } from '../../dev/fakes/billing';

function createMemoryStorage() {
  const values = new Map();
  return { getItem: async (key) => values.get(key) ?? null, setItem: async (key, value) => values.set(key, value) };
}

test('keeps a purchase across a reload when it has storage', async () => {
  const storage = createMemoryStorage();
  await createFakeBilling({ storage }).buy();

  expect(await createFakeBilling({ storage }).getEntitlement()).toMatchObject({ isPro: true });
});

test('lets setOwnsPro override a stored purchase that is still loading', async () => {
  const storage = createMemoryStorage();
  await createFakeBilling({ storage }).buy();
  const billing = createFakeBilling({ storage });

  await billing.setOwnsPro(false);

  expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
});
