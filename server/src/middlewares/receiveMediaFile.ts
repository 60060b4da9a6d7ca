import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { mediaKindSchema, type MediaKind } from '@prepline/domain';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { HttpError } from '../core/HttpError';
import { requireSizeWithinLimit } from '../services/inspectUpload';

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };
/** More than the fields and part headers within FORM_LIMITS can add to Content-Length. */
const FORM_OVERHEAD_BYTES = 64 * 1024;
/** Its limit applies while the `kind` field has not yet arrived. */
const LARGEST_KIND: MediaKind = 'video';

async function writeFileWithinLimit(request: Request, source: Readable, path: string): Promise<void> {
  const kind = mediaKindSchema.safeParse(request.body.kind).data ?? LARGEST_KIND;
  requireSizeWithinLimit(kind, Number(request.get('Content-Length') ?? 0) - FORM_OVERHEAD_BYTES);

  async function* readWithinLimit() {
    let sizeBytes = 0;
    for await (const chunk of source.iterator({ destroyOnReturn: false })) {
      sizeBytes += chunk.length;
      requireSizeWithinLimit(kind, sizeBytes);
      yield chunk;
    }
  }
  // Flushed to disk, because the phone deletes its copy once the upload succeeds.
  await writeFile(path, readWithinLimit(), { flush: true });
}

/** Streams the multipart field `file` to `path`, and leaves the other fields in `request.body`. */
export function receiveMediaFile(request: Request, response: Response, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const storage: StorageEngine = {
      _handleFile(_request, file, callback) {
        writeFileWithinLimit(request, file.stream, path).then(
          () => callback(null, {}),
          (error: unknown) => {
            // Multer reports an error only after reading the rest of the body, too late for a quick refusal.
            if (error instanceof HttpError) reject(error);
            callback(error);
          },
        );
      },
      // The caller deletes the directory that holds `path`.
      _removeFile: (_request, _file, callback) => callback(null),
    };

    multer({ storage, limits: FORM_LIMITS }).single('file')(request, response, (error?: unknown) => {
      // A failed system call, such as a write to a full disk, is the server's fault and not the request's.
      if (error instanceof Error && 'syscall' in error) reject(error);
      else if (error) reject(new HttpError(400, 'malformed_request', `multipart body is malformed: ${error}`));
      else if (!request.file) reject(new HttpError(422, 'invalid_request', 'file: a multipart file is required'));
      else resolve();
    });
  });
}
