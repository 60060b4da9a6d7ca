import axios from 'axios';
import { createStore, del, get, set } from 'idb-keyval';
import type { MediaFiles } from '@/device/capture/types';

const store = createStore('prepline-media', 'files');

export const mediaFiles: MediaFiles = {
  async store(sourceUri, fileName) {
    const blob = await (await fetch(sourceUri)).blob();
    await set(fileName, blob, store);
    URL.revokeObjectURL(sourceUri);
    return blob.size;
  },
  async findUri(fileName) {
    const blob = await get<Blob>(fileName, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async upload(fileName, { url, headers, fields, contentType, signal, onProgress }) {
    const blob = await get<Blob>(fileName, store);
    if (!blob) throw new Error(`fileName ${fileName} does not exist`);
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file: new File([blob], fileName, { type: contentType }) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: () => true,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    return { status, body: data };
  },
  delete: (fileName) => del(fileName, store),
};
