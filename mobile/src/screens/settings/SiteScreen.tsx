import { actions, siteSchema, type Site } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SitePositionField } from '@/components/parking/SitePositionField';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { navigateBack } from '@/components/shell/BackHeader';
import { RoleGate } from '@/components/shell/RoleGate';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useAdapters } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { siteStrings } from '@/i18n/dealership';
import { pickChangedFields } from '@/lib/pickChangedFields';

const siteFormSchema = siteSchema.pick({ name: true, lat: true, lng: true });

function SiteForm({ site }: { site: Site | undefined }) {
  const { createId } = useAdapters();
  const submitAction = useSubmitAction();
  const [initialValues] = useState({ name: site?.name ?? '', lat: site?.lat ?? null, lng: site?.lng ?? null });
  const form = useForm({
    schema: siteFormSchema,
    initialValues,
    async onSubmit(fields, { values }) {
      const action = site
        ? actions.updateSetting('sites', site.id, pickChangedFields(fields, values, initialValues))
        : actions.createSetting('sites', createId(), fields);
      if (await submitAction(action)) navigateBack();
    },
  });
  const { lat, lng } = form.values;

  return (
    <SettingsFormScreen title={site ? siteStrings.edit : siteStrings.add} form={form}>
      <TextField
        label={siteStrings.name}
        hint={siteStrings.nameHint}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getTextProps('name')}
      />
      <SitePositionField
        value={lat === null || lng === null ? null : { lat, lng }}
        onChange={(position) => {
          form.setValue('lat', position.lat);
          form.setValue('lng', position.lng);
        }}
      />
    </SettingsFormScreen>
  );
}

/** Adds a site when the route has no `siteId`. */
export function SiteScreen() {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const site = useSettings().sites.find(({ id }) => id === siteId);
  return (
    <RoleGate minimumRole="admin">
      {siteId && !site ? (
        <UnavailableScreen icon="site" title={siteStrings.missingTitle} message={siteStrings.missingMessage} />
      ) : (
        <SiteForm site={site} />
      )}
    </RoleGate>
  );
}
