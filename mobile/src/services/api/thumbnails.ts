import type { HttpClient } from './createHttpClient';

const JPEG_SIGNATURE = '\xff\xd8';

export async function fetchThumbnailDataUri(http: HttpClient, mediaId: string): Promise<string> {
  const buffer = await http.request<ArrayBuffer>({ url: `/media/${mediaId}/thumbnail`, responseType: 'arraybuffer' });
  const binaryText = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join('');
  // A Wi-Fi sign-in page also answers 200.
  if (!binaryText.startsWith(JPEG_SIGNATURE)) throw new Error(`thumbnail of mediaId ${mediaId} is not a JPEG`);
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}
