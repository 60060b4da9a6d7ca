import { create } from 'zustand';

/** Unsent comments by `uid/vehicleId`, so that leaving the Activity tab loses nothing. */
export const useCommentDraftStore = create<Record<string, string>>(() => ({}));
