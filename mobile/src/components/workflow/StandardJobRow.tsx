import type { JobTemplate, Process } from '@prepline/domain';
import { ListRow } from '@/components/ui';
import { standardJobStrings } from '@/i18n/workflow';
import { formatPence } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatMinutes } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import { StandardJobSheet } from './StandardJobSheet';

export function StandardJobRow({ process, template }: { process: Process; template: JobTemplate }) {
  return (
    <ListRow
      title={template.title}
      subtitle={joinDetails(
        template.labourMinutes > 0 && formatMinutes(template.labourMinutes),
        template.asksTestResult && standardJobStrings.asksTestResult,
      )}
      value={formatPence(template.amountPence)}
      onPress={() => openSheet(<StandardJobSheet process={process} template={template} />)}
    />
  );
}
