import { create } from 'zustand';
import { useMember } from '@/hooks/useWorkspaceState';

export type CaptureMode = 'photo' | 'voice' | 'video';

const useModesByUid = create<Record<string, CaptureMode>>(() => ({}));

/** The member's last mode, kept until the app closes, because photographing a car takes one report per item. */
export function useCaptureMode() {
  const { uid } = useMember();
  const mode = useModesByUid((modes) => modes[uid] ?? 'voice');
  return [mode, (selectedMode: CaptureMode) => useModesByUid.setState({ [uid]: selectedMode })] as const;
}
