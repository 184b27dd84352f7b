import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { validate, version } from 'uuid';
import { newId } from '@/core/new-id';
import { pickFile } from '@/core/pick-file';
import { getSecret, removeSecret, setSecret } from '@/core/secrets';
import { discardSharedFiles, shareJson } from '@/core/share-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('ids are distinct version 4 uuids', () => {
  const ids = Array.from({ length: 50 }, newId);
  expect(new Set(ids).size).toBe(50);
  expect(ids.every((id) => validate(id) && version(id) === 4)).toBe(true);
});

test('a secret is kept until it is removed', async () => {
  await setSecret('token', 'abc');
  expect(await getSecret('token')).toBe('abc');
  await removeSecret('token');
  expect(await getSecret('token')).toBeNull();
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a picked file is read, then its copy is discarded', async () => {
  const copy = new File(Paths.cache, 'copy.pdf');
  copy.write('%PDF');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'cv.pdf' }] });
  const picked = await pickFile();
  expect(picked).toMatchObject({ name: 'cv.pdf', size: 4 });
  expect(String.fromCharCode(...(await picked.bytes()))).toBe('%PDF');
  picked.discard();
  picked.discard();
  expect(copy.exists).toBe(false);
});

test('a second export replaces the first, and can be discarded', async () => {
  await shareJson('data.json', '[1]');
  await shareJson('data.json', '[2]');
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(await shared.text()).toBe('[2]');
  discardSharedFiles();
  expect(shared.exists).toBe(false);
});
