import { actions, siteSchema, type Site } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import { SitePositionField } from '@/components/parking/SitePositionField';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { TextField } from '@/components/ui';
import { useSettingsForm } from '@/hooks/forms/useSettingsForm';
import { useAdapters } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { siteStrings } from '@/i18n/dealership';

const siteFormSchema = siteSchema.pick({ name: true, lat: true, lng: true });

function SiteForm({ site }: { site: Site | undefined }) {
  const { createId } = useAdapters();
  const submitAction = useSubmitAction();
  const form = useSettingsForm({
    schema: siteFormSchema,
    initialValues: { name: site?.name ?? '', lat: site?.lat ?? null, lng: site?.lng ?? null },
    onSave: (fields, changedFields) =>
      submitAction(
        site
          ? actions.updateSetting('sites', site.id, changedFields)
          : actions.createSetting('sites', createId(), fields),
      ),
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
