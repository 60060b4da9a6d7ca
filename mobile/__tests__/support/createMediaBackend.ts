import { applyTranscription } from '@prepline/domain';
import { acceptUpload, createCaptureAdapters } from './adapters/capture';

/** The media routes that the in-memory server lacks, with capture adapters that upload to them. */
export function createMediaBackend({ workspace }) {
  function updateVehicles(updateVehicle) {
    const state = workspace.getState();
    const vehicles = new Map([...state.vehicles].map(([id, vehicle]) => [id, updateVehicle(vehicle)]));
    workspace.commitState({ ...state, vehicles });
  }

  function storeUpload(fileName, request) {
    const { fields } = request;
    updateVehicles((vehicle) =>
      vehicle.id === fields.vehicleId ? { ...vehicle, media: [...vehicle.media, fields] } : vehicle,
    );
    return acceptUpload(fileName, request);
  }

  const analyseMedia = jest.fn(({ body }) => {
    const transcribeItem = (item) =>
      item.mediaIds.includes(body.mediaIds[0]) ? applyTranscription(item, backend.transcription) : item;
    updateVehicles((vehicle) => ({ ...vehicle, damageItems: vehicle.damageItems.map(transcribeItem) }));
    return backend.transcription.status === 'done'
      ? { status: 200, body: {} }
      : { status: 422, body: { code: 'analysis_failed' } };
  });

  const backend = {
    transcription: { status: 'done', transcript: 'deep scratch rear bumper small dent nearside front door' },
    adapters: createCaptureAdapters(),
    routes: { 'POST /damage/analyse': analyseMedia },
    analyseMedia,
    storeUpload,
  };
  backend.adapters.mediaFiles.upload.mockImplementation(storeUpload);
  return backend;
}
