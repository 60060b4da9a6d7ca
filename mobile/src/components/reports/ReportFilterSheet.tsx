import { Button, Sheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common';
import { reportStrings } from '@/i18n/reports';
import { closeSheet } from '@/stores/sheetStore';
import { ReportFilterFields } from './ReportFilterFields';

export function ReportFilterSheet() {
  return (
    <Sheet title={reportStrings.filterTitle} footer={<Button label={commonStrings.done} onPress={closeSheet} />}>
      <ReportFilterFields />
    </Sheet>
  );
}
