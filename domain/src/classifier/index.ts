export { applyTranscription, createSuggestions, type Transcription } from './applyTranscription';
export { classifyTranscript } from './classifyTranscript';
export { DAMAGE_VOCABULARY } from './vocabulary';
