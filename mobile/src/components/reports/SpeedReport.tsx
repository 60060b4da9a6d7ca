import { millisecondsInDay } from 'date-fns/constants';
import { AppText, Column, Row, StatTile } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { reportStrings } from '@/i18n/reports';
import { listCompleteBuckets } from '@/lib/reports/listCompleteBuckets';
import { formatDayCount, formatPercentage, formatWait, getCompletionTrend } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import type { Reports } from '@/types/reports';
import { BarListCard } from './BarListCard';
import type { Bar } from './BarRow';
import { CompletionChart } from './CompletionChart';
import { HeadlineCard } from './HeadlineCard';
import { ReportFrame } from './ReportFrame';

type Report = Reports['speed'];

const strings = reportStrings.speed;

function isReportEmpty({ total, processes, approvals }: Report): boolean {
  return total.vehicleCount === 0 && processes.length === 0 && approvals.jobCount === 0;
}

function createProcessDurationBar({ processId, name, colour, averageDays }: Report['processes'][number]): Bar {
  return {
    id: processId,
    label: name,
    colour,
    value: averageDays,
    valueLabel: formatWait(averageDays * millisecondsInDay),
  };
}

function createSiteDurationBar(
  { siteId, name, averageDays, vehicleCount, withinTargetCount }: Report['sites'][number],
  targetDays: number,
): Bar {
  const withinTarget = strings.formatWithinTarget(formatPercentage(withinTargetCount, vehicleCount), targetDays);
  const detail = joinDetails(reportStrings.formatCarCount(vehicleCount), withinTarget);
  return { id: siteId, label: name, value: averageDays ?? 0, valueLabel: formatDayCount(averageDays), detail };
}

function createWaitBar(label: string, waitMs: number, detail: string): Bar {
  return { id: label, label, value: waitMs, valueLabel: formatWait(waitMs), detail };
}

function listWaitBars({ approvals: { averageWaitMs, jobCount }, holds }: Report): Bar[] {
  const holdBars = holds.map(({ reason, averageDays, vehicleCount }) =>
    createWaitBar(
      strings.holdReasons[reason],
      averageDays * millisecondsInDay,
      reportStrings.formatCarCount(vehicleCount),
    ),
  );
  if (averageWaitMs === null) return holdBars;
  return [createWaitBar(strings.approval, averageWaitMs, strings.formatApprovalDetail(jobCount)), ...holdBars];
}

function CompletionCard({ report }: { report: Report }) {
  const { averageDays, vehicleCount } = report.total;
  const completeBuckets = listCompleteBuckets(report, useWorkspace().timeZone);
  return (
    <HeadlineCard
      title={strings.headline}
      value={formatDayCount(averageDays)}
      trend={getCompletionTrend(completeBuckets, report.bucketUnit)}
      description={strings.formatDescription(vehicleCount)}
    >
      {vehicleCount > 0 && <CompletionChart report={report} completeBucketCount={completeBuckets.length} />}
    </HeadlineCard>
  );
}

function CompletionTiles({ report: { total, targetDays } }: { report: Report }) {
  const { vehicleCount, withinTargetCount, averageDays, averageHeldDays } = total;
  if (averageDays === null || averageHeldDays === null) return null;
  return (
    <Column gap="xs">
      <Row align="stretch" isWrapping>
        <StatTile
          label={strings.formatTargetLabel(targetDays)}
          value={formatPercentage(withinTargetCount, vehicleCount)}
        />
        <StatTile label={strings.heldDays} value={formatDayCount(averageHeldDays)} />
        <StatTile label={strings.daysWithoutHolds} value={formatDayCount(averageDays - averageHeldDays)} />
      </Row>
      <AppText variant="caption" tone="secondary">
        {strings.tilesNote}
      </AppText>
    </Column>
  );
}

export function SpeedReport() {
  return (
    <ReportFrame name="speed" isEmpty={isReportEmpty}>
      {(report) => (
        <>
          <CompletionCard report={report} />
          <CompletionTiles report={report} />
          <BarListCard
            title={strings.processesTitle}
            description={strings.processesDescription}
            bars={report.processes.map(createProcessDurationBar)}
          />
          <BarListCard
            title={strings.delaysTitle}
            description={strings.delaysDescription}
            bars={listWaitBars(report)}
          />
          {report.sites.length > 1 && (
            <BarListCard
              title={reportStrings.sitesTitle}
              description={strings.sitesDescription}
              bars={report.sites.map((site) => createSiteDurationBar(site, report.targetDays))}
            />
          )}
        </>
      )}
    </ReportFrame>
  );
}
