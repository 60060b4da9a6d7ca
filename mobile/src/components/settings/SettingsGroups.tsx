import { SignOutRow } from '@/components/sync/SignOutRow';
import { ListGroup } from '@/components/ui';
import { useTrial } from '@/hooks/account/useTrial';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useSettings } from '@/hooks/useWorkspaceState';
import { dealershipStrings, siteStrings } from '@/i18n/dealership';
import { settingsHomeStrings as strings } from '@/i18n/settingsHome';
import { syncStrings } from '@/i18n/sync';
import { teamStrings } from '@/i18n/team';
import { trialStrings } from '@/i18n/trial';
import { SettingsLink } from './SettingsLink';

export function DealershipGroup() {
  const { members, sites } = useSettings();
  const { headline } = useTrial();
  const teamSummary = strings.formatMemberCount(members.filter((member) => member.active).length);
  const siteSummary = strings.formatSiteCount(sites.length);
  return (
    <ListGroup title={strings.dealershipGroup}>
      <SettingsLink path="/settings/team" icon="team" title={teamStrings.title} subtitle={teamSummary} />
      <SettingsLink path="/settings/sites" icon="map" title={siteStrings.title} subtitle={siteSummary} />
      <SettingsLink
        path="/settings/dealership"
        icon="site"
        title={dealershipStrings.title}
        subtitle={strings.dealershipSummary}
      />
      <SettingsLink path="/settings/trial" icon="waiting" title={trialStrings.title} subtitle={headline} />
    </ListGroup>
  );
}

export function WorkflowGroup() {
  return (
    <ListGroup title={strings.workflowGroup}>
      <SettingsLink path="/settings/processes" icon="process" {...strings.processes} />
      <SettingsLink path="/settings/prep-plans" icon="prepPlan" {...strings.prepPlans} />
      <SettingsLink path="/settings/repair-types" icon="routing" {...strings.repairTypes} />
      <SettingsLink path="/settings/prices" icon="price" {...strings.prices} />
    </ListGroup>
  );
}

export function RecordsGroup() {
  return (
    <ListGroup title={strings.recordsGroup}>
      <SettingsLink path="/timesheets" icon="clock" {...strings.timesheets} />
      <SettingsLink path="/archive" icon="archive" {...strings.archive} />
      <SettingsLink path="/import" icon="import" {...strings.stockImport} />
      <SettingsLink path="/settings/export" icon="share" {...strings.dataExport} />
    </ListGroup>
  );
}

export function DeviceGroup() {
  const { icon, tone, title } = useSyncSummary();
  return (
    <ListGroup title={strings.deviceGroup}>
      <SettingsLink path="/settings/sync" icon={icon} iconTone={tone} title={syncStrings.title} subtitle={title} />
      <SignOutRow />
    </ListGroup>
  );
}
