import type { MediaKind } from '@prepline/domain';

/** The damage item that a capture belongs to. The first capture creates it as a draft. */
export interface CaptureTarget {
  vehicleId: string;
  itemId: string;
  /** Identifies a queued file after its vehicle leaves the phone. */
  registration: string;
}

export interface QueuedMedia extends CaptureTarget {
  id: string;
  kind: MediaKind;
  contentType: string;
  /** Relative to the media directory, because iOS changes the container path on update. */
  fileName: string;
  sizeBytes: number;
  createdAt: string;
  /** An uploaded entry stays queued until its analysis is requested and its record is pulled. */
  isUploaded: boolean;
  /** Present when resending cannot help, which leaves the choice of Retry or Discard to the user. */
  refusalCode?: string;
}
