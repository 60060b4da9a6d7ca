import { actions, getZonedTimestamp, type Member } from '@prepline/domain';
import { useState } from 'react';
import { DateTimeField, PickerPair, ReasonSheet } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { addShiftStrings, correctionStrings } from '@/i18n/clock';
import { findPeriodProblem, getFinishTimestamp } from '@/lib/clock/timeCorrections';
import { getDefaultSiteId } from '@/lib/settingNames';
import { formatDate } from '@/lib/time';
import { showToast } from '@/stores/showToast';
import { PeriodBanner } from './PeriodBanner';

interface AddShiftSheetProps {
  member: Member;
  defaultDate: string;
  onAdded: (date: string) => void;
}

export function AddShiftSheet({ member, defaultDate, onAdded }: AddShiftSheetProps) {
  const now = useNow();
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const submitAction = useSubmitAction();
  const [initialValues] = useState({ date: defaultDate, startTime: '08:00', endTime: '16:00' });
  const [values, setValues] = useState(initialValues);
  const start = getZonedTimestamp(values.date, values.startTime, timeZone);
  const end = getFinishTimestamp(start, values.endTime, timeZone);

  const getFieldProps = (name: keyof typeof values) => ({
    value: values[name],
    defaultValue: values[name],
    onChange: (value: string) => setValues({ ...values, [name]: value }),
  });

  async function saveShift(reason: string): Promise<boolean> {
    const problem = findPeriodProblem('clock', { start, end }, now);
    if (problem) {
      showToast({ tone: 'danger', message: correctionStrings.problems[problem] });
      return false;
    }
    const siteId = getDefaultSiteId(settings, member.siteIds);
    if (!(await submitAction(actions.addShift({ uid: member.uid, siteId, inAt: start, outAt: end, reason }))))
      return false;
    showToast({ message: addShiftStrings.formatSaved(formatDate(values.date, 'EEE d MMM')) });
    onAdded(values.date);
    return true;
  }

  return (
    <ReasonSheet
      title={addShiftStrings.title}
      subtitle={member.displayName}
      confirmLabel={addShiftStrings.submit}
      suggestions={addShiftStrings.reasons}
      hasUnsavedInput={values !== initialValues}
      onSubmit={saveShift}
    >
      <DateTimeField mode="date" label={addShiftStrings.date} {...getFieldProps('date')} />
      <PickerPair>
        <DateTimeField mode="time" label={correctionStrings.startTime} {...getFieldProps('startTime')} />
        <DateTimeField mode="time" label={correctionStrings.endTime} {...getFieldProps('endTime')} />
      </PickerPair>
      <PeriodBanner kind="clock" period={{ start, end }} now={now} />
    </ReasonSheet>
  );
}
