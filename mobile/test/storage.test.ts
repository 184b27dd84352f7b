import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '@/core/storage';
import { record } from '@/domains/learner/repository';
import { openStore } from '@/domains/store/store';

const TWO_MEGABYTES = 2 * 1024 * 1024;
const getItem = AsyncStorage.getItem as jest.Mock;

beforeEach(() => AsyncStorage.clear());

test('a value far over 2 MB comes back whole from pieces that Android can read', async () => {
  const value = 'é€😀'.repeat(700_000);
  await createStorage().setItem('outbox', value);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...stored.map(([, piece]) => Buffer.byteLength(piece!)))).toBeLessThan(
    TWO_MEGABYTES,
  );
  expect((await createStorage().getItem('outbox')) === value).toBe(true);
});

test('a failed read writes nothing over what was stored', async () => {
  const first = await openStore();
  first.dispatch(record({ type: 'app_opened' }));
  await first.dispatch((_dispatch, _getState, { flush }) => flush());
  await new Promise((resolve) => setTimeout(resolve, 100));

  getItem.mockRejectedValueOnce(new Error('Row too big'));
  await expect(openStore()).rejects.toThrow('could not be read');
  await new Promise((resolve) => setTimeout(resolve, 100));

  expect((await openStore()).getState().outbox.events).toHaveLength(1);
});
