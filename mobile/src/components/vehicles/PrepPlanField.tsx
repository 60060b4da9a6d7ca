import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { ChipField, ColourBadge, Column, Icon, Row } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { checkInStrings } from '@/i18n/vehicles';
import { sortByName } from '@/lib/settingNames';
import { listPlanProcesses } from '@/lib/vehicles/vehiclePlans';

export function PrepPlanField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (prepPlanId: string | null) => void;
}) {
  const theme = useTheme();
  const settings = useSettings();
  if (settings.prepPlans.length === 0) return null;
  const planOptions = sortByName(settings.prepPlans).map(({ id, name }) => ({ value: id, label: name }));
  const processes = listPlanProcesses(settings, value);

  return (
    <Column gap="sm">
      <ChipField<string | null>
        label={checkInStrings.prepPlan}
        options={[...planOptions, { value: null, label: checkInStrings.noPrepPlan }]}
        value={value}
        onChange={onChange}
      />
      {processes.length > 0 && (
        <Row accessible gap="xs" isWrapping style={[styles.preview, { borderColor: theme.border }]}>
          {processes.map((process, index) => (
            <Fragment key={process.id}>
              {index > 0 && <Icon name="forward" size={14} tone="secondary" />}
              <ColourBadge label={process.name} colour={process.colour} />
            </Fragment>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ preview: { padding: SPACING.md, borderRadius: RADIUS.control, borderWidth: 1 } });
