export const MAX_VOICE_SECONDS = 120;
export const MAX_VIDEO_SECONDS = 60;

/** Photos are re-encoded as JPEG, with the longer edge at most this long. */
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const PHOTO_QUALITY = 0.7;
