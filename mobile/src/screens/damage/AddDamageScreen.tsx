import { actions, type DamageArea, type DamageUpdate, type Vehicle } from '@prepline/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { AreaSheet } from '@/components/damage/AreaSheet';
import { CameraCapturePanel } from '@/components/damage/CameraCapturePanel';
import { DamageItemSheet } from '@/components/damage/DamageItemSheet';
import { DamageNoteSheet } from '@/components/damage/DamageNoteSheet';
import { VoiceCapturePanel } from '@/components/damage/VoiceCapturePanel';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { Button, Row, SegmentedControl } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { useCaptureMode, type CaptureMode } from '@/hooks/damage/useCaptureMode';
import { useVoiceCapture } from '@/hooks/damage/useVoiceCapture';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useIsReadOnly } from '@/hooks/useNow';
import { useAdapters } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { captureStrings, damageStrings, reviewStrings } from '@/i18n/damage';
import { describeErrorCode } from '@/i18n/errors';
import { getDamagePath } from '@/lib/damage/damageItems';
import { createCaptureTarget } from '@/lib/damage/damageMedia';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';

const MODE_SEGMENTS = [
  { value: 'photo', icon: 'camera', label: captureStrings.modes.photo.label },
  { value: 'voice', icon: 'microphone', label: captureStrings.modes.voice.label },
  { value: 'video', icon: 'video', label: captureStrings.modes.video.label },
] as const;

function AddDamage({ vehicle }: { vehicle: Vehicle }) {
  const isManager = useIsManager();
  const submitAction = useSubmitAction();
  const [itemId] = useState(useAdapters().createId);
  const [mode, setMode] = useCaptureMode();
  const target = createCaptureTarget(vehicle, itemId);
  const openDraft = () => router.replace(getDamagePath(vehicle.id, itemId));
  const voiceCapture = useVoiceCapture(target, openDraft);
  const isVoiceBusy = voiceCapture.phase !== 'idle';
  useDiscardGuard(voiceCapture.phase === 'recording');

  function selectMode(selectedMode: CaptureMode): void {
    if (!isVoiceBusy) setMode(selectedMode);
    else if (selectedMode !== 'voice') showToast({ tone: 'danger', message: captureStrings.finishFirst });
  }

  async function saveManualDraft(fields: DamageUpdate): Promise<boolean> {
    const isSaved = await submitAction(actions.reportDamage(vehicle.id, itemId, { ...fields, source: 'manual' }));
    if (isSaved) openDraft();
    return isSaved;
  }

  const openItemSheet = (area: DamageArea) =>
    openSheet(<DamageItemSheet initialFields={{ area }} onSave={saveManualDraft} />);
  const manualEntries = [
    {
      label: reviewStrings.addNote,
      sheet: <DamageNoteSheet transcript={null} onSave={(transcript) => saveManualDraft({ transcript })} />,
    },
    { label: captureStrings.pickOnCar, sheet: <AreaSheet onSelect={openItemSheet} /> },
  ];

  return (
    <VehicleScreenFrame
      vehicle={vehicle}
      title={isManager ? damageStrings.add : damageStrings.report}
      footer={
        <Row isWrapping>
          {manualEntries.map(({ label, sheet }) => (
            <Button
              key={label}
              isFlexible
              variant="secondary"
              size="standard"
              label={label}
              isDisabled={isVoiceBusy}
              onPress={() => openSheet(sheet)}
            />
          ))}
        </Row>
      }
    >
      <SegmentedControl segments={MODE_SEGMENTS} value={mode} onChange={selectMode} />
      {mode === 'voice' ? (
        <VoiceCapturePanel {...voiceCapture} />
      ) : (
        <CameraCapturePanel key={mode} mode={mode} target={target} onSaved={openDraft} />
      )}
    </VehicleScreenFrame>
  );
}

export function AddDamageScreen() {
  // Checked first, so that nobody records a note that cannot be saved.
  if (useIsReadOnly())
    return (
      <UnavailableScreen icon="lock" title={captureStrings.readOnlyTitle} message={describeErrorCode('read_only')} />
    );
  return <VehicleGate>{(vehicle) => <AddDamage vehicle={vehicle} />}</VehicleGate>;
}
