import { getDayStart } from '@prepline/domain';
import { useMemo, useState } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { RunningJobCard } from '@/components/jobs/RunningJobCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { CardList, EmptyState, SegmentedControl } from '@/components/ui';
import { useRunningJob, useShiftLabel } from '@/hooks/useClock';
import { useToday } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useSiteVehicles } from '@/hooks/useVehicleIndex';
import { useIsManager, useMember, useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { jobListStrings } from '@/i18n/jobs';
import { groupJobsByStage, JOB_STAGES, type JobStage, type VehicleJob } from '@/lib/jobLists';

const renderJob = ({ item }: { item: VehicleJob }) => <JobCard {...item} />;
const getJobKey = ({ job }: VehicleJob) => job.id;

export function JobsScreen() {
  const member = useMember();
  const isManager = useIsManager();
  const settings = useSettings();
  const siteFilter = useSiteFilter();
  const shiftLabel = useShiftLabel();
  const entries = useSiteVehicles();
  const runningJob = useRunningJob();
  const isInert = useRepeatGuard(runningJob?.job.id);
  const todayStart = getDayStart(useToday(), useWorkspace().timeZone);
  const [stage, setStage] = useState<JobStage>('toDo');

  const stages = useMemo(() => {
    const grouped = groupJobsByStage(
      entries.map((entry) => entry.vehicle),
      member,
      settings,
      todayStart,
    );
    return { ...grouped, toDo: grouped.toDo.filter(({ job }) => job !== runningJob?.job) };
  }, [entries, member, settings, todayStart, runningJob]);

  const header = (
    <>
      {runningJob && <RunningJobCard {...runningJob} isInert={isInert} />}
      <SegmentedControl
        segments={JOB_STAGES.map((value) => ({
          value,
          label: `${jobListStrings.stages[value]} ${stages[value].length}`,
        }))}
        value={stage}
        onChange={setStage}
      />
    </>
  );
  const heading = isManager
    ? { title: jobListStrings.managerTitle, overline: siteFilter.label, onOverlinePress: siteFilter.openPicker }
    : { title: jobListStrings.title, overline: shiftLabel };

  return (
    <TabScreen isScrollable={false} {...heading}>
      <CardList
        data={stages[stage]}
        renderItem={renderJob}
        keyExtractor={getJobKey}
        header={header}
        ListEmptyComponent={
          <EmptyState
            icon="jobs"
            title={jobListStrings.emptyTitles[stage]}
            message={jobListStrings.emptyMessages[stage]}
          />
        }
      />
    </TabScreen>
  );
}
