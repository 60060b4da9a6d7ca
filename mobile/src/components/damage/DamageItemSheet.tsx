import { damageTypeSchema, isSameName, severitySchema, type DamageType } from '@prepline/domain';
import { Button, ChipField, PickerField, Row, SelectField, Sheet } from '@/components/ui';
import { useDamageItemForm } from '@/hooks/damage/useDamageItemForm';
import { useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { damageStrings, getAreaLabel, getDamageTypeLabel, getSeverityLabel, reviewStrings } from '@/i18n/damage';
import { quoteRepair, type DamageFields } from '@/lib/damage/damageFields';
import { sortByName } from '@/lib/settingNames';
import { capitaliseFirst } from '@/lib/text';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import { AreaSheet } from './AreaSheet';
import { RepairQuoteRow } from './DamageItemCard';
import { PanelCountField } from './PanelCountField';

const DAMAGE_TYPE_OPTIONS = damageTypeSchema.options.map((value) => ({ value, label: getDamageTypeLabel(value) }));
const SEVERITY_OPTIONS = severitySchema.options.map((value) => ({ value, label: getSeverityLabel(value) }));

interface DamageItemSheetProps {
  initialFields: Partial<DamageFields>;
  isSeverityAssumed?: boolean;
  /** Both are called after the sheet closes. */
  onSave: (fields: DamageFields) => unknown;
  onRemove?: () => void;
}

export function DamageItemSheet({ initialFields, isSeverityAssumed, onSave, onRemove }: DamageItemSheetProps) {
  const settings = useSettings();
  const { form, fields } = useDamageItemForm(initialFields, (savedFields) => {
    closeSheet();
    onSave(savedFields);
  });
  const { area, damageType, severity, repairType, panelCount = 1 } = fields ?? form.values;
  // The suggested type stays selectable even when the workspace has renamed or removed it.
  const otherRepairTypes = settings.repairTypes.filter(({ name }) => !isSameName(name, repairType ?? ''));
  const repairOptions = sortByName(repairType ? [...otherRepairTypes, { name: repairType }] : otherRepairTypes).map(
    ({ name }) => ({ value: name, label: capitaliseFirst(name) }),
  );
  const isNewItem = initialFields.damageType === undefined;
  // A new item always needs a type, so its options are one tap away. An edit rarely changes it.
  const DamageTypeField = isNewItem ? ChipField<DamageType> : SelectField<DamageType>;

  function removeItem(): void {
    closeSheet();
    onRemove?.();
  }

  return (
    <Sheet
      title={isNewItem ? damageStrings.add : reviewStrings.editItem}
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          {fields && <RepairQuoteRow quote={quoteRepair(settings, fields)} />}
          <Button label={commonStrings.save} onPress={form.submit} />
        </>
      }
    >
      <PickerField
        label={reviewStrings.area}
        valueLabel={area && getAreaLabel(area)}
        error={form.getError('area')}
        onPress={() => openSheet(<AreaSheet value={area} onSelect={(value) => form.setValue('area', value)} />)}
      />
      <DamageTypeField
        label={reviewStrings.damageType}
        options={DAMAGE_TYPE_OPTIONS}
        value={damageType ?? null}
        error={form.getError('damageType')}
        onChange={(value) => form.setValue('damageType', value)}
      />
      <ChipField
        label={reviewStrings.severity}
        hint={isSeverityAssumed ? reviewStrings.severityHint : undefined}
        options={SEVERITY_OPTIONS}
        value={severity ?? null}
        onChange={(value) => form.setValue('severity', value)}
      />
      <Row gap="md" align="flex-start">
        <SelectField
          isFlexible
          label={reviewStrings.repairType}
          options={repairOptions}
          value={repairType ?? null}
          onChange={(value) => form.setValue('repairType', value)}
        />
        <PanelCountField value={panelCount} onChange={(value) => form.setValue('panelCount', value)} />
      </Row>
      {onRemove && <Button variant="dangerText" icon="delete" label={reviewStrings.removeItem} onPress={removeItem} />}
    </Sheet>
  );
}
