import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { actions } from '@prepline/domain';
import sharp from 'sharp';
import { createDealership } from './createDealership';

export function buildPhoto(format: 'jpeg' | 'png' = 'jpeg') {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 } as const;
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'grey', noise } })
    .toFormat(format)
    .toBuffer();
}

function buildMp4Box(type: string, content: Buffer, contentLength = content.length) {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(8 + contentLength);
  header.write(type, 4);
  return Buffer.concat([header, content]);
}

/** The part of an MP4 file that precedes `dataLength` bytes of media data. */
export function buildMp4Header(dataLength: number) {
  return Buffer.concat([
    buildMp4Box('ftyp', Buffer.from('mp42\0\0\0\0isommp42')),
    buildMp4Box('moov', Buffer.alloc(0)),
    buildMp4Box('mdat', Buffer.alloc(0), dataLength),
  ]);
}

/** A complete container with no playable track, for tests that must run without ffmpeg. */
export function buildRecording(dataLength = 1000) {
  return Buffer.concat([buildMp4Header(dataLength), Buffer.alloc(dataLength)]);
}

/** The parts keep the order of the keys. */
export function buildForm(fields: Record<string, string | Buffer>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, typeof value === 'string' ? value : new Blob([value]));
  return form;
}

export async function listStoredFileNames(server) {
  const entries = await readdir(server.dependencies.config.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}

/** A new dealership with one vehicle, and the media requests for it. */
export async function createMediaScenario(server) {
  const dealership = await createDealership(server);
  const { admin } = dealership;
  const vehicleId = (await dealership.checkIn()).id;
  const uploadFile = (kind: string, file: Buffer, id = randomUUID(), client = admin) =>
    client.request('POST', '/media', buildForm({ id, vehicleId, kind, file }));

  return {
    ...dealership,
    vehicleId,
    uploadFile,
    analyseMedia: (...mediaIds: string[]) => admin.request('POST', '/damage/analyse', { mediaIds }),
    downloadFile: (path: string, headers = {}) =>
      fetch(server.url + path, { headers: { Authorization: `Bearer ${admin.accessToken}`, ...headers } }),
    getDamageItem: async (itemId: string) =>
      (await admin.getVehicle(vehicleId)).damageItems.find((item) => item.id === itemId),

    async addVoiceDraft(file = buildRecording(), kind = 'audio') {
      const [draftId, mediaId] = [randomUUID(), randomUUID()];
      const source = kind === 'audio' ? 'voice' : 'video';
      await admin.performAction(actions.reportDamage(vehicleId, draftId, { source, mediaIds: [mediaId] }));
      await uploadFile(kind, file, mediaId);
      return { draftId, mediaId };
    },
  };
}
