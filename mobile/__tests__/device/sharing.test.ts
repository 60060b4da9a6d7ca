import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharingAdapters } from '@/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { deleteCachedFiles, downloadFile, shareFile } = sharingAdapters.sharing;
const REQUEST = {
  url: 'http://localhost/exports/people.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'people.csv',
};

afterEach(() => jest.restoreAllMocks());

it('downloads into the cache directory', async () => {
  await downloadFile(REQUEST);

  expect(new File(Paths.cache, 'exports', 'people.csv').exists).toBe(true);
});

it('deletes a downloaded export', async () => {
  const { file } = await downloadFile(REQUEST);

  await deleteCachedFiles();

  expect(new File(file.uri).exists).toBe(false);
});

it('deletes the copy of a picked document', async () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'stock.csv');
  file.create({ intermediates: true });

  await deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('sends the headers and allows overwriting an earlier export', async () => {
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

  await downloadFile(REQUEST);

  expect(downloadFileAsync.mock.lastCall[2]).toEqual({ headers: { Authorization: 'Bearer token' }, idempotent: true });
});

it.each([
  ['Unable to download a file: response has status: 401', 401],
  ['Unable to download a file: response has status 403', 403],
  ['Unable to download a file: The Internet connection appears to be offline.', 0],
])('maps the native error "%s" to status %i', async (message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  expect(await downloadFile(REQUEST)).toEqual({ ok: false, status });
});

it('opens the share sheet with the MIME type', async () => {
  await shareFile({ uri: 'file:///cache/people.csv', name: 'people.csv' }, 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/people.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'people.csv',
  });
});
