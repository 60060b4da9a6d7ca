import { useState } from 'react';
import { ReasonSheet } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { correctionStrings } from '@/i18n/clock';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import {
  createCorrectionAction,
  findPeriodProblem,
  isSamePeriod,
  listCorrectionOutcomes,
  suggestCorrectedPeriod,
} from '@/lib/clock/timeCorrections';
import { formatPeriod, isRecordFlagged, type TimeRecord } from '@/lib/clock/timeRecords';
import { showToast } from '@/stores/showToast';
import { CorrectionHistory } from './CorrectionHistory';
import { PeriodBanner } from './PeriodBanner';
import { TimestampFields } from './TimestampFields';

export function CorrectionSheet({ record }: { record: TimeRecord }) {
  const now = useNow();
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const submitAction = useSubmitAction();
  const [suggestedPeriod] = useState(() => suggestCorrectedPeriod(record, now));
  const [period, setPeriod] = useState(suggestedPeriod);
  const problem = findPeriodProblem(record.kind, period, now);
  const isUnchanged = isSamePeriod(record, period);
  const canStayOpen = record.kind === 'clock' && record.end === null && !isRecordFlagged(record, now);

  async function saveCorrection(reason: string): Promise<boolean> {
    if (problem) {
      showToast({ tone: 'danger', message: correctionStrings.problems[problem] });
      return false;
    }
    const isSaved = await submitAction(createCorrectionAction(record, period, reason));
    if (isSaved) showToast({ message: isUnchanged ? correctionStrings.confirmed : correctionStrings.saved });
    return isSaved;
  }

  return (
    <ReasonSheet
      title={correctionStrings.titles[record.kind]}
      subtitle={joinDetails(getMemberName(settings, record.entry.uid), formatPeriod(record, timeZone))}
      confirmLabel={isUnchanged ? correctionStrings.confirm : correctionStrings.submit}
      suggestions={correctionStrings.reasons[record.kind]}
      hasUnsavedInput={period !== suggestedPeriod}
      onSubmit={saveCorrection}
    >
      <CorrectionHistory corrections={listCorrectionOutcomes(record)} />
      <TimestampFields
        dateLabel={correctionStrings.startDate}
        timeLabel={correctionStrings.startTime}
        value={period.start}
        defaultValue={now}
        onChange={(start) => setPeriod({ ...period, start })}
      />
      <TimestampFields
        dateLabel={correctionStrings.endDate}
        timeLabel={correctionStrings.endTime}
        value={period.end}
        defaultValue={now}
        onChange={(end) => setPeriod({ ...period, end })}
        onClear={canStayOpen ? () => setPeriod({ ...period, end: null }) : undefined}
      />
      <PeriodBanner kind={record.kind} period={period} now={now} />
    </ReasonSheet>
  );
}
