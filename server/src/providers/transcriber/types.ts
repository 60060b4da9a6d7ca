export interface Transcriber {
  /**
   * Returns the words spoken in an audio or video file, or an empty string when it holds no speech.
   * Intermediate files go in `temporaryDirectory`, which the caller deletes.
   */
  transcribeFile(mediaPath: string, temporaryDirectory: string): Promise<string>;
}
