import { installId } from '@platform/installId';
import AsyncStorage from '@react-native-async-storage/async-storage';

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

test('callers at the same moment get one version 4 uuid, which is kept', async () => {
  const [first, second] = await Promise.all([installId(), installId()]);
  expect(first).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/
  );
  expect([second, await AsyncStorage.getItem('installId')]).toEqual([
    first,
    first,
  ]);
});

test('a failed read does not make a second id', async () => {
  const id = await installId();
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Locked'));
  await expect(installId()).rejects.toThrow('Locked');
  expect(await installId()).toBe(id);
});

test('an id that could not be stored is never used', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  await expect(installId()).rejects.toThrow('Full');
});

test('a damaged id never reaches a path', async () => {
  await AsyncStorage.setItem('installId', '../stats');
  expect(await installId()).toHaveLength(36);
});
