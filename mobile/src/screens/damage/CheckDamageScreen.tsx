import { actions, type DamageItem, type Vehicle } from '@prepline/domain';
import { AddPhotoButton } from '@/components/damage/AddPhotoButton';
import { DamageNoteSheet } from '@/components/damage/DamageNoteSheet';
import { DamageReporter } from '@/components/damage/DamageReporter';
import { DraftNoteCard } from '@/components/damage/DraftNoteCard';
import { PhotoStrip } from '@/components/damage/PhotoStrip';
import { ReviewFooter } from '@/components/damage/ReviewFooter';
import { ReviewItemList } from '@/components/damage/ReviewItemList';
import { navigateBack } from '@/components/shell/BackHeader';
import { Banner, Button, ConfirmSheet, Row } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { useDamageReview } from '@/hooks/damage/useDamageReview';
import { useDamageMedia } from '@/hooks/sync/useMediaQueue';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { damageStrings, reviewStrings } from '@/i18n/damage';
import { getDraftStatus } from '@/lib/damage/damageMedia';
import { openSheet } from '@/stores/sheetStore';

interface CheckDamageScreenProps {
  vehicle: Vehicle;
  draft: DamageItem;
  isEditable: boolean;
  onConfirmed: (jobIds: string[]) => void;
}

export function CheckDamageScreen({ vehicle, draft, isEditable, onConfirmed }: CheckDamageScreenProps) {
  const isManager = useIsManager();
  const submitAction = useSubmitAction();
  const review = useDamageReview(draft);
  const { photos, recording } = useDamageMedia(vehicle, draft);
  const isAwaitingTranscription = getDraftStatus(draft, recording) === 'awaiting_transcription';
  const hasNoteCard = recording !== undefined || draft.transcript !== null;

  function editNote(): void {
    const saveNote = (transcript: string) => submitAction(actions.updateDamage(vehicle.id, draft.id, { transcript }));
    const subtitle = isAwaitingTranscription ? reviewStrings.noteReplacesTranscript : undefined;
    openSheet(<DamageNoteSheet transcript={draft.transcript} subtitle={subtitle} onSave={saveNote} />);
  }

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={reviewStrings.discardTitle}
        message={reviewStrings.discardMessage}
        confirmLabel={commonStrings.discard}
        onConfirm={() => {
          navigateBack();
          void review.discardDraft();
        }}
      />,
    );
  }

  return (
    <VehicleScreenFrame
      vehicle={vehicle}
      title={isManager ? reviewStrings.title : reviewStrings.reportTitle}
      footer={
        isManager ? (
          <ReviewFooter
            items={review.items}
            isAwaitingTranscription={isAwaitingTranscription}
            onConfirm={() => onConfirmed(review.confirmItems())}
          />
        ) : (
          <Button label={commonStrings.done} onPress={navigateBack} />
        )
      }
    >
      {!isManager && (
        <Banner
          tone={isEditable ? 'success' : 'neutral'}
          message={isEditable ? reviewStrings.reportSaved : damageStrings.waitingForManager}
          detail={reviewStrings.managerWillCheck}
        />
      )}
      <DraftNoteCard draft={draft} recording={recording} onEdit={isEditable ? editNote : undefined} />
      {draft.transcript !== null && !review.hasSuggestions && review.items.length === 0 && (
        <Banner
          tone="warning"
          message={reviewStrings.nothingRecognised}
          detail={reviewStrings.nothingRecognisedDetail}
        />
      )}
      <PhotoStrip vehicle={vehicle} item={draft} isEditable={isEditable} />
      <ReviewItemList vehicle={vehicle} review={review} isEditable={isEditable} />
      {isEditable && (photos.length === 0 || !hasNoteCard) && (
        <Row isWrapping>
          {photos.length === 0 && <AddPhotoButton vehicle={vehicle} item={draft} />}
          {!hasNoteCard && (
            <Button
              isFlexible
              variant="secondary"
              size="standard"
              icon="edit"
              label={reviewStrings.addNote}
              onPress={editNote}
            />
          )}
        </Row>
      )}
      <DamageReporter item={draft} />
      {isEditable && <Button variant="dangerText" label={reviewStrings.discard} onPress={confirmDiscard} />}
    </VehicleScreenFrame>
  );
}
