import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { CapturePermissions } from './types';

const PERMISSION_METHODS = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

export const capturePermissions: CapturePermissions = {
  async isBlocked(permission) {
    const { granted, canAskAgain } = await PERMISSION_METHODS[permission].get();
    return !granted && !canAskAgain;
  },
  request: async (permission) => (await PERMISSION_METHODS[permission].request()).granted,
};
