export const FIXED_TRANSCRIPT = 'deep scratch rear bumper';

/** Stands in for the speech recognizer, whatever the recording holds. */
export const fixedTranscriber = { transcribeFile: async () => FIXED_TRANSCRIPT };
