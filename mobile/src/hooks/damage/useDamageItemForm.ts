import { suggestRepairType } from '@prepline/domain';
import { useState } from 'react';
import { useForm } from '@/hooks/forms/useForm';
import { useSettings } from '@/hooks/useWorkspaceState';
import { reviewStrings } from '@/i18n/damage';
import { damageFieldsSchema, getDefaultPanelCount, type DamageFields } from '@/lib/damage/damageFields';

const formSchema = damageFieldsSchema.partial({ repairType: true, panelCount: true });
type FormOutput = ReturnType<typeof formSchema.parse>;

/** The repair type and panel count follow the other fields until the user chooses them. */
export function useDamageItemForm(initialFields: Partial<DamageFields>, onSubmit: (fields: DamageFields) => void) {
  const settings = useSettings();

  function fillSuggestions({ area, damageType, severity, ...choices }: FormOutput): DamageFields {
    const repairType = choices.repairType ?? suggestRepairType(area, damageType, severity);
    const panelCount = choices.panelCount ?? getDefaultPanelCount(settings, repairType, severity);
    return { area, damageType, severity, repairType, panelCount };
  }

  function createInitialValues(): Partial<DamageFields> {
    const fields = damageFieldsSchema.safeParse(initialFields).data;
    if (!fields) return { severity: 'minor', ...initialFields };
    const findChoice = <Name extends 'repairType' | 'panelCount'>(name: Name) =>
      fillSuggestions({ ...fields, [name]: undefined })[name] === fields[name] ? undefined : fields[name];
    return { ...fields, repairType: findChoice('repairType'), panelCount: findChoice('panelCount') };
  }

  const [initialValues] = useState(createInitialValues);
  const form = useForm({
    schema: formSchema,
    initialValues,
    messages: { area: reviewStrings.areaRequired, damageType: reviewStrings.damageTypeRequired },
    onSubmit: (output) => onSubmit(fillSuggestions(output)),
  });
  const output = formSchema.safeParse(form.values).data;
  return { form, fields: output && fillSuggestions(output) };
}
