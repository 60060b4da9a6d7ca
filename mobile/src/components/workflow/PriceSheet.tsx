import { actions, type PriceEntry, type Severity } from '@prepline/domain';
import { PanelCountField } from '@/components/damage/PanelCountField';
import { FormSheet } from '@/components/forms/FormSheet';
import { Banner } from '@/components/ui';
import { getSeverityLabel } from '@/i18n/damage';
import { priceStrings } from '@/i18n/workflow';
import { saveSetting } from '@/lib/settings/workflowActions';
import { createPriceValues, priceFormSchema } from '@/lib/settings/workflowForms';
import { PriceFields } from './PriceFields';

interface PriceSheetProps {
  repairType: string;
  severity: Severity;
  entry: PriceEntry | undefined;
}

export function PriceSheet({ repairType, severity, entry }: PriceSheetProps) {
  return (
    <FormSheet
      title={priceStrings.formatSheetTitle(getSeverityLabel(severity), repairType)}
      subtitle={priceStrings.editSubtitle}
      schema={priceFormSchema}
      initialValues={{ repairType, severity, panelCount: entry?.panelCount ?? 1, ...createPriceValues(entry) }}
      createSaveAction={(fields) => saveSetting('priceEntries', entry, { ...fields, isExample: false })}
      deletion={
        entry && {
          label: priceStrings.delete,
          message: priceStrings.deleteMessage,
          action: actions.deleteSetting('priceEntries', entry.id),
        }
      }
    >
      {(form) => (
        <>
          {entry?.isExample && <Banner tone="action" message={priceStrings.exampleHint} />}
          <PriceFields priceLabel={priceStrings.price} getTextProps={form.getTextProps} />
          <PanelCountField
            label={priceStrings.panelCount}
            hint={priceStrings.panelCountHint}
            value={form.values.panelCount}
            onChange={(panelCount) => form.setValue('panelCount', panelCount)}
          />
        </>
      )}
    </FormSheet>
  );
}
