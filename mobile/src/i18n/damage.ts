import { MAX_PHOTOS_PER_ITEM, type DamageArea, type DamageType, type Severity } from '@prepline/domain';
import { MAX_VIDEO_SECONDS } from '@/constants/capture';
import { capitaliseFirst } from '@/lib/text';
import { formatCount } from './common';

const NO_BREAK_SPACE = '\u00a0';

/** Areas, damage types and severities are named in the trade's own words, so a label is the value with spaces. */
function formatEnumLabel(value: string): string {
  return capitaliseFirst(value.replaceAll('_', ' '));
}

export const getAreaLabel: (area: DamageArea) => string = formatEnumLabel;
export const getDamageTypeLabel: (damageType: DamageType) => string = formatEnumLabel;
export const getSeverityLabel: (severity: Severity) => string = formatEnumLabel;

/** The area without its side: "Front door". */
export function getPartLabel(area: DamageArea): string {
  return formatEnumLabel(area.replace(/^(nearside|offside)_/, ''));
}

export const damageStrings = {
  title: 'Damage',
  add: 'Add damage',
  report: 'Report damage',
  emptyTitle: 'No damage recorded',
  emptyMessage: 'Walk round the car and add anything you find, by photo, voice or video.',
  missingTitle: 'This report is no longer here',
  missingMessage: 'It has been discarded, or has not reached this phone yet.',
  sources: { photo: 'Photos', voice: 'Voice note', video: 'Video', manual: 'Note' },
  formatPanelCount: (count: number) => formatCount(count, 'panel').replace(' ', NO_BREAK_SPACE),
  formatQuotation: (text: string) => `“${capitaliseFirst(text)}”`,
  formatReporter: (name: string, time: string) => `Reported by ${name}, ${time}`,
  formatDraftsToCheck: (count: number) => `${formatCount(count, 'damage report')} to check`,
  formatDraftsWaiting: (count: number) => `${formatCount(count, 'damage report')} waiting for a manager`,
  draftBadge: 'Damage to check',
  reportedBadge: 'Damage reported',
  drafts: 'Damage reports',
  draftStatuses: {
    awaiting_transcription: 'Awaiting transcription',
    upload_refused: 'Recording not sent',
    transcription_failed: 'Could not transcribe',
    ready: 'Ready to check',
  },
  waitingForManager: 'Waiting for a manager',
  repairJob: 'Repair job',
  diagram: { front: 'Front', offside: 'Offside', nearside: 'Nearside' },
  formatDiagramLabel: (count: number) => `Car seen from above, with ${formatCount(count, 'damage marker')}`,
};

export const captureStrings = {
  modes: {
    photo: {
      label: 'Photo',
      title: 'Photograph one piece of damage',
      hint: `Get close, with the light behind you. You can add up to ${MAX_PHOTOS_PER_ITEM} photos, then mark where it is on the car.`,
    },
    voice: {
      label: 'Voice',
      title: 'Walk round and say what you see',
      hint: 'Say where it is, what it is and how bad: “Deep scratch rear bumper. Small dent nearside front door.”',
    },
    video: {
      label: 'Video',
      title: 'Film the car and talk as you go',
      hint: `You have ${MAX_VIDEO_SECONDS} seconds. The list comes from what you say, so name each panel and its damage.`,
    },
  },
  cameraActions: { photo: 'Take photo', video: 'Record video' },
  startRecording: 'Tap to record',
  finishRecording: 'Tap to finish',
  saving: 'Saving',
  finishFirst: 'Finish the voice note first.',
  pickOnCar: 'Pick on car',
  permissions: {
    camera: {
      title: 'Camera permission needed',
      message: 'Allow the camera in Settings to photograph or film damage.',
    },
    microphone: {
      title: 'Microphone permission needed',
      message: 'Allow the microphone in Settings to record a voice note or a video.',
    },
  },
  openSettings: 'Open Settings',
  readOnlyTitle: 'Damage cannot be added',
  recovered: 'Prepline restarted, and kept what you captured.',
  failures: {
    too_long: `That video is over ${MAX_VIDEO_SECONDS} seconds. Film a shorter one.`,
    too_large: 'That file is too large to send. Record a shorter one.',
    camera: 'The camera did not work. Try again, or type a note.',
    recorder: 'The recording did not work. Try again, or type a note.',
  },
};

export const reviewStrings = {
  title: 'Check damage',
  reportTitle: 'Damage report',
  savedOffline: 'Saved on this phone and sent when signal returns. You can leave, or add the damage by hand.',
  uploading: 'The recording is being sent. You can leave, or add the damage by hand.',
  transcribing: 'This takes a few seconds. You can leave, or add the damage by hand.',
  onAnotherPhone: 'The recording has not arrived from the phone that made it.',
  transcriptionFailedDetail: 'Try again, or play it back and add the damage by hand.',
  retryFailed: 'It still could not be transcribed. Add the damage by hand.',
  nothingHeard: 'No speech was heard',
  nothingRecognised: 'No damage recognised',
  nothingRecognisedDetail: 'Edit the note to say where it is and what it is.',
  pickHint: 'Tap the car where the damage is.',
  reportSaved: 'Report saved',
  managerWillCheck: 'A manager checks this and creates the jobs.',
  addNote: 'Type a note',
  editNote: 'Edit note',
  note: 'What you see',
  notePlaceholder: 'Deep scratch rear bumper, NSF alloy kerbed',
  noteHint: 'Type, or use the microphone on your keyboard. This works without signal.',
  noteReplacesTranscript: 'Your note is used instead of the transcript.',
  formatFoundCount: (count: number) => `${formatCount(count, 'item')} found`,
  addItem: 'Choose from a list',
  addAnother: 'Add another',
  editItem: 'Edit damage',
  removeItem: 'Remove from list',
  area: 'Where',
  areaRequired: 'Choose where it is',
  areaTitle: 'Where is it?',
  areaGroups: { centre: 'Centre', nearside: 'Nearside', offside: 'Offside', inside: 'Inside' },
  damageType: 'Damage',
  damageTypeRequired: 'Choose what it is',
  severity: 'How bad',
  severityHint: 'The note did not say how bad it is.',
  formatAssumedSeverity: (label: string) => `${label}? Check`,
  repairType: 'Repair',
  panels: 'Panels',
  fewerPanels: 'Fewer panels',
  morePanels: 'More panels',
  alreadyRecorded: 'Already has a job',
  checkRouting: 'Check process',
  estimate: 'Estimate',
  formatCreateJobs: (count: number) => (count === 0 ? 'Create jobs' : `Create ${formatCount(count, 'job')}`),
  untranscribedTitle: 'Go ahead without the transcript?',
  untranscribedMessage: 'The recording is kept, but only the damage listed here becomes jobs.',
  keepWaiting: 'Keep waiting',
  discard: 'Discard report',
  discardTitle: 'Discard this report?',
  discardMessage: 'Its note, photos and recording are removed, and no jobs are created.',
  createdTitle: 'Damage saved',
  formatJobsCreated: (count: number) => `${formatCount(count, 'job')} created`,
  formatCreatedMessage: (estimate: string) => `Estimate ${estimate}. Work can start once it is approved.`,
  notNow: 'Not now',
};
