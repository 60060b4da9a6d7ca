import type { DamageItem } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { AppText, Banner, Button, ProgressBar } from '@/components/ui';
import { useUploadProgress } from '@/hooks/sync/useMediaQueue';
import { useMemberServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { commonStrings } from '@/i18n/common';
import { damageStrings, reviewStrings } from '@/i18n/damage';
import { describeErrorCode } from '@/i18n/errors';
import { mediaStrings } from '@/i18n/media';
import { getDraftStatus, type DamageMedia } from '@/lib/damage/damageMedia';
import { getErrorCode } from '@/services/api/ApiError';
import { analyseDamage } from '@/services/api/damage';
import { showToast } from '@/stores/showToast';
import { TranscriptCard } from './TranscriptCard';

function TranscriptionProgress({ recording }: { recording: DamageMedia }) {
  const fraction = useUploadProgress(recording.id);
  const isOffline = useSyncStatus((status) => status.failure !== null);

  function getDetail(): string {
    if (!recording.isAvailable) return reviewStrings.onAnotherPhone;
    if (!recording.queuedEntry || recording.queuedEntry.isUploaded) return reviewStrings.transcribing;
    return isOffline ? reviewStrings.savedOffline : reviewStrings.uploading;
  }

  return (
    <>
      {fraction !== undefined && <ProgressBar label={mediaStrings.uploading} fraction={fraction} />}
      <AppText variant="caption" tone="secondary">
        {getDetail()}
      </AppText>
    </>
  );
}

function TranscriptionRetry({ mediaId }: { mediaId: string }) {
  const { api, syncEngine } = useMemberServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => analyseDamage(api, [mediaId]),
    onSettled: () => syncEngine.sync(),
    onError(error) {
      const code = getErrorCode(error);
      // The analysis continues after a timeout, and its result arrives by sync.
      if (code === 'analysis_timeout') return;
      showToast({
        tone: 'danger',
        message: code === 'analysis_failed' ? reviewStrings.retryFailed : describeErrorCode(code),
      });
    },
  });
  return (
    <>
      <Banner tone="warning" message={reviewStrings.transcriptionFailedDetail} />
      <Button
        variant="secondary"
        size="standard"
        icon="retry"
        label={commonStrings.retry}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

/** A draft's note and recording, with the progress of its transcription. */
export function DraftNoteCard({
  draft,
  recording,
  onEdit,
}: {
  draft: DamageItem;
  recording?: DamageMedia;
  onEdit?: () => void;
}) {
  const status = getDraftStatus(draft, recording);
  const refusalCode = recording?.queuedEntry?.refusalCode;
  return (
    <TranscriptCard
      transcript={draft.transcript}
      recording={recording}
      placeholder={status === 'ready' ? reviewStrings.nothingHeard : damageStrings.draftStatuses[status]}
      onEdit={onEdit}
    >
      {recording && status === 'awaiting_transcription' && <TranscriptionProgress recording={recording} />}
      {recording && status === 'transcription_failed' && <TranscriptionRetry mediaId={recording.id} />}
      {refusalCode && (
        <Banner
          tone="danger"
          message={mediaStrings.describeRefusal(refusalCode)}
          onPress={() => router.navigate('/settings/sync')}
        />
      )}
    </TranscriptCard>
  );
}
