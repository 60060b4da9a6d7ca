import { PERIOD_PRESETS, setPeriodEnd, setPeriodStart } from '@prepline/domain';
import { ChipField, DateTimeField, PickerField, PickerPair } from '@/components/ui';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { reportStrings } from '@/i18n/reports';

const PRESET_OPTIONS = PERIOD_PRESETS.map((value) => ({ value, label: reportStrings.presets[value] }));

const DATE_FIELDS = [
  { name: 'startDate', setDate: setPeriodStart },
  { name: 'endDate', setDate: setPeriodEnd },
] as const;

export function ReportFilterFields() {
  const { filter, preset, selectPeriod } = useReportFilter();
  const siteFilter = useSiteFilter();

  return (
    <>
      {siteFilter.openPicker && (
        <PickerField label={reportStrings.site} valueLabel={siteFilter.label} onPress={siteFilter.openPicker} />
      )}
      <ChipField
        label={reportStrings.period}
        options={PRESET_OPTIONS}
        value={preset}
        onChange={selectPeriod}
        hint={reportStrings.periodHint}
      />
      <PickerPair>
        {DATE_FIELDS.map(({ name, setDate }) => (
          <DateTimeField
            key={name}
            mode="date"
            label={reportStrings[name]}
            value={filter[name]}
            defaultValue={filter[name]}
            onChange={(date) => selectPeriod(setDate(filter, date))}
          />
        ))}
      </PickerPair>
    </>
  );
}
