import { Button, Sheet } from '@/components/ui';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { commonStrings } from '@/i18n/common';
import { reportStrings } from '@/i18n/reports';
import { closeSheet } from '@/stores/sheetStore';
import { ReportFilterFields } from './ReportFilterFields';

export function ReportFilterSheet() {
  const hasSiteChoice = useSiteFilter().openPicker !== undefined;
  return (
    <Sheet
      title={hasSiteChoice ? reportStrings.filterTitle : reportStrings.period}
      footer={<Button label={commonStrings.done} onPress={closeSheet} />}
    >
      <ReportFilterFields />
    </Sheet>
  );
}
