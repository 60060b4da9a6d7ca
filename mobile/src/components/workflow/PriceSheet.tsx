import { actions, MAX_PANEL_COUNT, type PriceEntry, type Severity } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { Banner, ChipField } from '@/components/ui';
import { getSeverityLabel } from '@/i18n/damage';
import { priceStrings } from '@/i18n/workflow';
import { saveSetting } from '@/lib/settings/workflowActions';
import { createPriceValues, priceFormSchema } from '@/lib/settings/workflowForms';
import { PriceFields } from './PriceFields';

const PANEL_OPTIONS = Array.from({ length: MAX_PANEL_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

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
          <ChipField
            label={priceStrings.panelCount}
            hint={priceStrings.panelCountHint}
            options={PANEL_OPTIONS}
            value={form.values.panelCount}
            onChange={(panelCount) => form.setValue('panelCount', panelCount)}
          />
        </>
      )}
    </FormSheet>
  );
}
