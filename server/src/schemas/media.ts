import { mediaSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

const binarySchema = z.string().meta({ format: 'binary' });

export const uploadFieldsSchema = mediaSchema.pick({ id: true, vehicleId: true, kind: true });
export const mediaParamsSchema = mediaSchema.pick({ id: true });

export const mediaRoutes = [
  describeRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo or recording; repeating an id changes nothing',
    body: uploadFieldsSchema.extend({ file: binarySchema }),
    bodyMediaType: 'multipart/form-data',
    response: mediaSchema.pick({ id: true, storageKey: true }).meta({ id: 'UploadedMedia' }),
  }),
  describeRoute({
    method: 'get',
    path: '/media/{id}',
    summary: 'Download a photo or recording, whole or by byte range',
    params: mediaParamsSchema,
    response: binarySchema,
    responseMediaType: '*/*',
  }),
  describeRoute({
    method: 'get',
    path: '/media/{id}/thumbnail',
    summary: 'Download the thumbnail of a photo or video',
    params: mediaParamsSchema,
    response: binarySchema,
    responseMediaType: 'image/jpeg',
  }),
];
