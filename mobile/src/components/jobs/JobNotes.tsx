import { AppText, Banner } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings, reworkStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { getMemberName } from '@/lib/settingNames';

/** Why the job was rejected or sent back, and its note. */
export function JobNotes({ vehicle, job }: VehicleJob) {
  const settings = useSettings();
  const sendBackEvent = vehicle.activityEvents.find(
    ({ type, details }) => type === 'job_sent_back' && details.jobId === job.id,
  );
  const sendBackReason = sendBackEvent?.details.text ?? undefined;

  return (
    <>
      {job.rejectReason && (
        <Banner
          tone="danger"
          message={jobStrings.formatRejection(getMemberName(settings, job.decidedBy))}
          detail={job.rejectReason}
        />
      )}
      {sendBackEvent && (
        <Banner
          tone="warning"
          icon="sendBack"
          message={reworkStrings.formatSentBackBy(getMemberName(settings, sendBackEvent.actorUid))}
          detail={sendBackReason}
        />
      )}
      {job.note !== null && job.note !== sendBackReason && <AppText selectable>{job.note}</AppText>}
    </>
  );
}
