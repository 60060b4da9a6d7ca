import { millisecondsInMinute } from 'date-fns/constants';
import { Row, StatTile } from '@/components/ui';
import { reportStrings } from '@/i18n/reports';
import { formatTotalHours, getLabourTrend } from '@/lib/reports/reportText';
import { capitaliseFirst, joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import type { Reports } from '@/types/reports';
import { BarListCard } from './BarListCard';
import type { Bar } from './BarRow';
import { FlaggedEntriesBanner } from './FlaggedEntriesBanner';
import { HeadlineCard } from './HeadlineCard';
import { ReportFrame } from './ReportFrame';

type JobType = Reports['jobs']['jobTypes'][number];

const strings = reportStrings.jobs;

function formatAverageTime({ workedMs, timedJobCount }: Pick<JobType, 'workedMs' | 'timedJobCount'>): string {
  return timedJobCount === 0 ? reportStrings.noValue : formatDuration(workedMs / timedJobCount);
}

function createJobTypeBar(jobType: JobType): Bar {
  const { jobCount, timedJobCount, comparedJobCount, comparedLabourMinutes } = jobType;
  const labourMs = comparedJobCount > 0 ? (comparedLabourMinutes * millisecondsInMinute) / comparedJobCount : undefined;
  return {
    id: `${jobType.processId}/${jobType.name}`,
    label: capitaliseFirst(jobType.name),
    colour: jobType.colour,
    value: timedJobCount > 0 ? jobType.workedMs / timedJobCount : 0,
    markerValue: labourMs,
    valueLabel: formatAverageTime(jobType),
    detail: joinDetails(
      jobType.processName,
      reportStrings.formatJobCount(jobCount),
      labourMs !== undefined && strings.formatAllowed(formatDuration(labourMs)),
      timedJobCount < jobCount && strings.formatUntimed(jobCount - timedJobCount),
    ),
  };
}

export function JobsReport() {
  return (
    <ReportFrame name="jobs" isEmpty={({ total }) => total.jobCount === 0}>
      {({ total, jobTypes }) => (
        <>
          <HeadlineCard
            title={strings.headline}
            value={formatTotalHours(total.workedMs)}
            trend={getLabourTrend(total)}
            description={strings.description}
          />
          <Row align="stretch" isWrapping>
            <StatTile label={strings.completed} value={total.jobCount.toLocaleString('en-GB')} />
            <StatTile label={strings.average} value={formatAverageTime(total)} />
            <StatTile label={strings.untimed} value={(total.jobCount - total.timedJobCount).toLocaleString('en-GB')} />
          </Row>
          <FlaggedEntriesBanner entryCount={total.flaggedEntryCount} />
          <BarListCard
            title={strings.typesTitle}
            description={strings.typesDescription}
            bars={jobTypes.map(createJobTypeBar)}
            footnote={
              total.jobTypeCount > jobTypes.length
                ? strings.formatTruncation(jobTypes.length, total.jobTypeCount)
                : undefined
            }
          />
        </>
      )}
    </ReportFrame>
  );
}
