import { router, type Href } from 'expo-router';
import { ListGroup, ListRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useTrial } from '@/hooks/account/useTrial';
import { useSettings } from '@/hooks/useWorkspaceState';
import { dealershipStrings, siteStrings } from '@/i18n/dealership';
import { settingsHomeStrings as strings } from '@/i18n/settingsHome';
import { teamStrings } from '@/i18n/team';
import { trialStrings } from '@/i18n/trial';

function LinkRow({ path, ...content }: { path: Href; icon: IconName; title: string; subtitle: string }) {
  return <ListRow {...content} onPress={() => router.navigate(path)} />;
}

export function DealershipLinks() {
  const { members, sites } = useSettings();
  const { headline } = useTrial();
  const teamSummary = strings.formatMemberCount(members.filter((member) => member.active).length);
  const siteSummary = strings.formatSiteCount(sites.length);
  return (
    <ListGroup title={strings.dealershipGroup}>
      <LinkRow path="/settings/team" icon="team" title={teamStrings.title} subtitle={teamSummary} />
      <LinkRow path="/settings/sites" icon="map" title={siteStrings.title} subtitle={siteSummary} />
      <LinkRow
        path="/settings/dealership"
        icon="site"
        title={dealershipStrings.title}
        subtitle={strings.dealershipSummary}
      />
      <LinkRow path="/settings/trial" icon="waiting" title={trialStrings.title} subtitle={headline} />
    </ListGroup>
  );
}

export function WorkflowLinks() {
  return (
    <ListGroup title={strings.workflowGroup}>
      <LinkRow path="/settings/processes" icon="process" {...strings.processes} />
      <LinkRow path="/settings/prep-plans" icon="prepPlan" {...strings.prepPlans} />
      <LinkRow path="/settings/repair-types" icon="routing" {...strings.repairTypes} />
      <LinkRow path="/settings/prices" icon="price" {...strings.prices} />
    </ListGroup>
  );
}

export function RecordLinks() {
  return (
    <ListGroup title={strings.recordsGroup}>
      <LinkRow path="/timesheets" icon="clock" {...strings.timesheets} />
      <LinkRow path="/archive" icon="archive" {...strings.archive} />
      <LinkRow path="/import" icon="import" {...strings.stockImport} />
      <LinkRow path="/settings/export" icon="share" {...strings.dataExport} />
    </ListGroup>
  );
}
