import type { MediaKind } from '@prepline/domain';
import type { ComponentType } from 'react';

export type CapturePermission = 'camera' | 'microphone';
export type CameraMode = Exclude<MediaKind, 'audio'>;

export interface CapturedFile {
  kind: MediaKind;
  uri: string;
  contentType: string;
  /** With the leading dot. */
  extension: string;
  /** Of a video, when the camera reports it. */
  durationMs?: number;
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface CapturePermissions {
  /** True when only the system settings can grant it. */
  isBlocked(permission: CapturePermission): Promise<boolean>;
  /** Prompts if needed, and resolves to whether it is granted. */
  request(permission: CapturePermission): Promise<boolean>;
}

export interface Camera {
  /** Resolves to null when the user cancels. */
  capture(mode: CameraMode): Promise<CapturedFile | null>;
  /** The capture that finished after the system destroyed the app. It is returned once. */
  takePendingCapture(): Promise<CapturedFile | null>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Multipart fields, sent before the `file` part. */
  fields: Record<string, string>;
  contentType: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Files in a directory that the system never purges. */
export interface MediaFiles {
  /** Moves a capture into the directory and resolves to its size in bytes. */
  store(sourceUri: string, fileName: string): Promise<number>;
  /** Resolves to null when the file does not exist. */
  findUri(fileName: string): Promise<string | null>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  upload(fileName: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Does nothing when the file does not exist. */
  delete(fileName: string): Promise<void>;
}

export interface VoiceRecorder {
  start(): Promise<void>;
  stop(): Promise<void>;
  /** `levelDb` is from -160 to 0. */
  getStatus(): { durationMs: number; levelDb: number };
}

export interface AudioPlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  play(): Promise<void>;
  pause(): void;
}

export interface VideoPlayerProps {
  source: MediaSource;
  onError(): void;
}

export interface CaptureAdapters {
  capturePermissions: CapturePermissions;
  camera: Camera;
  mediaFiles: MediaFiles;
  /** `onFinish` follows `stop` or the time limit, with null when the recording failed. Unmounting discards it. */
  useVoiceRecorder(onFinish: (file: CapturedFile | null) => void): VoiceRecorder;
  /** Starts playing on mount. */
  useAudioPlayback(source: MediaSource): AudioPlayback;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  clearImageCache(): Promise<void>;
}
