import type { SharingAdapters } from '@/device/sharing/types';

/** A browser has no share sheet, so sharing saves the file as a download. */
export const sharingAdapters: SharingAdapters = {
  sharing: {
    async downloadFile({ url, headers, fileName }) {
      try {
        const response = await fetch(url, { headers });
        if (!response.ok) return { ok: false, status: response.status };
        return { ok: true, file: { uri: URL.createObjectURL(await response.blob()), name: fileName } };
      } catch {
        return { ok: false, status: 0 };
      }
    },
    async shareFile({ uri, name }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
      URL.revokeObjectURL(uri);
    },
    deleteCachedFiles: async () => undefined,
  },
};
