import { isManager, listAvailableProcesses, type MemberAccess, type Role } from '@prepline/domain';
import { Chip, ChipField, Field, Row } from '@/components/ui';
import type { Form } from '@/hooks/forms/useForm';
import { useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { teamStrings } from '@/i18n/team';
import { sortByName } from '@/lib/settingNames';
import { toggleItem } from '@/lib/toggleItem';

const ROLES: Role[] = ['process_user', 'manager', 'admin'];
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: commonStrings.roles[role] }));

interface CheckboxChipsProps {
  records: { id: string; name: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function CheckboxChip(props: { label: string; isSelected: boolean; onPress: () => void }) {
  return <Chip {...props} kind="checkbox" icon={props.isSelected ? 'check' : 'add'} />;
}

function CheckboxChips({ records, selectedIds, onChange }: CheckboxChipsProps) {
  return records.map(({ id, name }) => (
    <CheckboxChip
      key={id}
      label={name}
      isSelected={selectedIds.includes(id)}
      onPress={() => onChange(toggleItem(selectedIds, id))}
    />
  ));
}

/** The role, processes and sites of a member or an invite. */
export function AccessFields({ form }: { form: Pick<Form<MemberAccess>, 'values' | 'setValue' | 'getError'> }) {
  const settings = useSettings();
  const { values } = form;

  return (
    <>
      <ChipField
        label={teamStrings.role}
        hint={teamStrings.roleDescriptions[values.role]}
        options={ROLE_OPTIONS}
        value={values.role}
        onChange={(role) => form.setValue('role', role)}
      />
      {!isManager(values) && (
        <Field label={teamStrings.processes} error={form.getError('processIds')}>
          <Row isWrapping>
            <CheckboxChips
              records={listAvailableProcesses(settings)}
              selectedIds={values.processIds}
              onChange={(processIds) => form.setValue('processIds', processIds)}
            />
          </Row>
        </Field>
      )}
      {settings.sites.length > 1 && (
        <Field
          label={teamStrings.sites}
          hint={isManager(values) ? teamStrings.managerSitesHint : teamStrings.processUserSitesHint}
        >
          <Row isWrapping>
            <CheckboxChip
              label={teamStrings.allSites}
              isSelected={values.siteIds.length === 0}
              onPress={() => form.setValue('siteIds', [])}
            />
            <CheckboxChips
              records={sortByName(settings.sites)}
              selectedIds={values.siteIds}
              onChange={(siteIds) => form.setValue('siteIds', siteIds)}
            />
          </Row>
        </Field>
      )}
    </>
  );
}
