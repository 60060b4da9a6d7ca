import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { deleteIfPresent } from '../deleteIfPresent';
import type { MediaFiles } from './types';

const getDirectory = () => new Directory(Paths.document, 'media');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

export const mediaFiles: MediaFiles = {
  async store(sourceUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
    return getFile(fileName).size;
  },
  async findUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  // The native task streams from disk, whereas fetch would buffer the whole file.
  upload: (fileName, { url, headers, fields, contentType, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: contentType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  delete: async (fileName) => deleteIfPresent(getFile(fileName)),
};
