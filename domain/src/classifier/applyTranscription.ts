import type { DamageItem, DamageSuggestion } from '../model';
import { deriveId } from '../rules';
import { classifyTranscript } from './classifyTranscript';

export interface Transcription {
  status: DamageItem['aiStatus'];
  /** Empty until `status` is done, and for a recording with no speech. */
  transcript: string;
}

/** A suggestion keeps its id for as long as the text names the same area and damage type. */
export function createSuggestions(draftId: string, text: string): DamageSuggestion[] {
  return classifyTranscript(text).map((item) => ({
    ...item,
    id: deriveId(draftId, `${item.area}/${item.damageType}`),
  }));
}

/** Leaves confirmed fields, and a transcript that a user wrote or cleared, as they are. */
export function applyTranscription(item: DamageItem, transcription: Transcription): DamageItem {
  const aiStatus = transcription.status;
  if (item.confirmedAt !== null) return item.aiStatus === 'done' ? item : { ...item, aiStatus };
  if (aiStatus !== 'done') return { ...item, aiStatus };

  const hasOwnTranscript = item.transcript !== null || 'transcript' in item.fieldUpdatedAt;
  const transcript = hasOwnTranscript ? item.transcript : transcription.transcript || null;
  return { ...item, aiStatus, transcript, suggestions: createSuggestions(item.id, transcript ?? '') };
}
