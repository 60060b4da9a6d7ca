import { promisify } from 'node:util';
import { MAX_STOCK_FILE_BYTES } from '@prepline/domain';
import { Router, type Request, type Response } from 'express';
import multer from 'multer';
import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { importBatchSchema, previewFieldsSchema } from '../schemas/imports';
import { fileMessages, StockFileError } from '../services/stockFile/messages';
import { importVehicles, previewStockFile } from '../services/stockImport';
import { getCaller, requireManager } from '../services/transactions';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_STOCK_FILE_BYTES, fields: 5, fieldSize: 1024 } }).single('file'),
);

async function receiveStockFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (cause) {
    if (cause instanceof multer.MulterError && cause.code === 'LIMIT_FILE_SIZE')
      throw new StockFileError(413, fileMessages.tooManyBytes);
    throw new HttpError(400, 'malformed_request', 'body must be multipart with one file in the field "file"', {
      cause,
    });
  }
  if (!request.file) throw new HttpError(422, 'invalid_request', 'multipart field "file" is required');
  return request.file.buffer;
}

export function createImportsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/imports/vehicles/preview', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    // Authorised before the upload is buffered.
    requireManager((await getCaller(dependencies, identity)).member);
    const bytes = await receiveStockFile(request, response);
    const { mapping } = previewFieldsSchema.parse(request.body);
    response.json(await previewStockFile(dependencies, identity, bytes, mapping));
  });

  router.post('/imports/vehicles', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    response.json(await importVehicles(dependencies, identity, importBatchSchema.parse(request.body)));
  });

  return router;
}
