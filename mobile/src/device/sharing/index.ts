import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfPresent } from '../deleteIfPresent';
import { getExportDirectory } from './getExportDirectory';
import type { SharingAdapters } from './types';

// expo-file-system reports an HTTP error status only in its message: with a colon on Android, without one on iOS.
const STATUS_PATTERN = /response has status:? (\d{3})/;

export const sharingAdapters: SharingAdapters = {
  sharing: {
    // The native download streams to disk, so a large export never enters the JavaScript heap.
    async downloadFile({ url, headers, fileName }) {
      try {
        const destination = new File(getExportDirectory(), fileName);
        const { uri } = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
        return { ok: true, file: { uri, name: fileName } };
      } catch (error) {
        return { ok: false, status: Number(STATUS_PATTERN.exec(String(error))?.[1] ?? 0) };
      }
    },
    shareFile: ({ uri, name }, mimeType) => shareAsync(uri, { mimeType, dialogTitle: name }),
    async deleteCachedFiles() {
      // expo-document-picker copies each imported stock file here.
      deleteIfPresent(new Directory(Paths.cache, 'DocumentPicker'));
      getExportDirectory().delete();
    },
  },
};
