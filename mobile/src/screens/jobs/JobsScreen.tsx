import { getDayStart } from '@prepline/domain';
import { useMemo, useState } from 'react';
import { Board } from '@/components/jobs/Board';
import { CardShiftContext } from '@/components/jobs/CardButton';
import { CurrentJob } from '@/components/jobs/CurrentJob';
import { EmptyJobList } from '@/components/jobs/EmptyJobList';
import { JobCard } from '@/components/jobs/JobCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { CardGrid, SegmentedControl } from '@/components/ui';
import { useRunningJob, useShiftLabel } from '@/hooks/clock/useClock';
import { useJobVehicles } from '@/hooks/jobs/useJobVehicles';
import { useToday } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useIsManager, useMember, useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { boardStrings, jobListStrings } from '@/i18n/jobs';
import { groupJobsByStage, JOB_STAGES, type JobStage } from '@/lib/jobs/jobStages';

const BOARD_SEGMENT = { value: 'board', label: boardStrings.title } as const;

export function JobsScreen() {
  const member = useMember();
  const isManager = useIsManager();
  const settings = useSettings();
  const siteFilter = useSiteFilter();
  const shiftLabel = useShiftLabel();
  const vehicles = useJobVehicles();
  const runningJob = useRunningJob();
  const isInert = useRepeatGuard(runningJob?.job.id);
  const todayStart = getDayStart(useToday(), useWorkspace().timeZone);
  const [selectedView, setSelectedView] = useState<JobStage | 'board'>('board');
  const view = selectedView === 'board' && !isManager ? 'toDo' : selectedView;
  const stages = useMemo(
    () => groupJobsByStage(vehicles, member, settings, todayStart),
    [vehicles, member, settings, todayStart],
  );

  const stageSegments = JOB_STAGES.map((value) => ({
    value,
    label: `${jobListStrings.stages[value]} ${stages[value].length}`,
  }));
  const header = (
    <>
      <CurrentJob runningJob={runningJob} isInert={isInert} />
      <SegmentedControl
        segments={isManager ? [BOARD_SEGMENT, ...stageSegments] : stageSegments}
        value={view}
        onChange={setSelectedView}
      />
      {view === 'board' && <Board vehicles={vehicles} />}
    </>
  );
  const heading = isManager
    ? { title: jobListStrings.managerTitle, overline: siteFilter.label, onOverlinePress: siteFilter.openPicker }
    : { title: jobListStrings.title, overline: shiftLabel };

  return (
    <TabScreen isScrollable={false} isWide={isManager} {...heading}>
      <CardShiftContext value={isInert}>
        <CardGrid
          data={view === 'board' ? [] : stages[view]}
          renderItem={({ item }) => <JobCard {...item} />}
          keyExtractor={({ job }) => job.id}
          header={header}
          ListEmptyComponent={
            view === 'board' ? null : <EmptyJobList stage={view} hasRunningJob={runningJob !== undefined} />
          }
        />
      </CardShiftContext>
    </TabScreen>
  );
}
