import { actions } from '@prepline/domain';
import { useState } from 'react';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';
import { SelectField, TextField } from '@/components/ui';
import { useSettingsForm } from '@/hooks/forms/useSettingsForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { dealershipStrings } from '@/i18n/dealership';
import { createDealershipFormValues, dealershipFormSchema, listTimeZoneOptions } from '@/lib/settings/dealershipForm';

function DealershipForm() {
  const workspace = useWorkspace();
  const submitAction = useSubmitAction();
  const [deviceTimeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const form = useSettingsForm({
    schema: dealershipFormSchema,
    initialValues: createDealershipFormValues(workspace),
    onSave: (_fields, changedFields) => submitAction(actions.updateWorkspace(changedFields)),
  });

  return (
    <SettingsFormScreen title={dealershipStrings.title} form={form}>
      <TextField
        label={dealershipStrings.name}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getTextProps('name')}
      />
      <SelectField
        label={dealershipStrings.timeZone}
        hint={dealershipStrings.timeZoneHint}
        options={listTimeZoneOptions(workspace.timeZone, deviceTimeZone)}
        value={form.values.timeZone}
        onChange={(timeZone) => form.setValue('timeZone', timeZone)}
      />
      <TextField
        label={dealershipStrings.targetDays}
        hint={dealershipStrings.targetDaysHint}
        inputMode="numeric"
        returnKeyType="done"
        {...form.getTextProps('targetDays')}
      />
      <TextField
        label={dealershipStrings.autoArchiveDays}
        hint={dealershipStrings.autoArchiveDaysHint}
        inputMode="numeric"
        returnKeyType="done"
        {...form.getTextProps('autoArchiveDays')}
      />
    </SettingsFormScreen>
  );
}

export function DealershipScreen() {
  return (
    <RoleGate minimumRole="admin">
      <DealershipForm />
    </RoleGate>
  );
}
