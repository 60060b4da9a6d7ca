import { Row, StatTile } from '@/components/ui';
import { reportStrings } from '@/i18n/reports';
import { formatPercentage, formatTotalHours } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import type { Reports } from '@/types/reports';
import { BarListCard } from './BarListCard';
import type { Bar } from './BarRow';
import { FlaggedEntriesBanner } from './FlaggedEntriesBanner';
import { HeadlineCard } from './HeadlineCard';
import { ReportFrame } from './ReportFrame';

const strings = reportStrings.people;

function createMemberBar({
  uid,
  name,
  clockedMs,
  workedMs,
  flaggedEntryCount,
}: Reports['people']['members'][number]): Bar {
  const detail = joinDetails(
    strings.formatOnJobs(formatDuration(workedMs)),
    clockedMs > 0 && formatPercentage(workedMs, clockedMs),
    flaggedEntryCount > 0 && strings.formatFlagged(flaggedEntryCount),
  );
  return { id: uid, label: name, value: clockedMs, partValue: workedMs, valueLabel: formatDuration(clockedMs), detail };
}

export function PeopleReport() {
  return (
    <ReportFrame name="people" isEmpty={({ members }) => members.length === 0}>
      {({ total, members }) => (
        <>
          <HeadlineCard
            title={strings.headline}
            value={formatTotalHours(total.clockedMs)}
            description={strings.description}
          />
          <Row align="stretch" isWrapping>
            <StatTile label={strings.onJobs} value={formatTotalHours(total.workedMs)} />
            <StatTile label={strings.shareOnJobs} value={formatPercentage(total.workedMs, total.clockedMs)} />
            <StatTile label={strings.formatMemberLabel(members.length)} value={String(members.length)} />
          </Row>
          <FlaggedEntriesBanner entryCount={total.flaggedEntryCount} />
          <BarListCard
            title={strings.membersTitle}
            description={strings.membersDescription}
            bars={members.map(createMemberBar)}
          />
        </>
      )}
    </ReportFrame>
  );
}
