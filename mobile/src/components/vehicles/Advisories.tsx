import { isJobCosted, type Vehicle } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { JobStateBadge } from '@/components/jobs/JobStateBadge';
import { AppText, Badge, Button, ChoiceRow, Field, ListGroup, Row } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { jobStrings } from '@/i18n/jobs';
import { advisoryStrings } from '@/i18n/vehicles';
import { toggleItem } from '@/lib/toggleItem';
import { addAdvisoryJob, findAdvisoryJob, formatAdvisory } from '@/lib/vehicles/vehicleAdvisories';

function AdvisoryRow({ vehicle, advisory }: { vehicle: Vehicle; advisory: string }) {
  const submitAction = useSubmitAction();
  const { canManage } = useVehiclePermissions(vehicle);
  const job = findAdvisoryJob(vehicle, advisory);
  const title = formatAdvisory(advisory);
  return (
    <Row isWrapping style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      {job &&
        (isJobCosted(job) ? (
          <Badge tone="success" icon="check" label={advisoryStrings.added} />
        ) : (
          <JobStateBadge vehicle={vehicle} job={job} />
        ))}
      {!job && canManage && (
        <Button
          variant="text"
          label={jobStrings.add}
          accessibilityLabel={`${jobStrings.add}: ${title}`}
          onPress={() => submitAction(addAdvisoryJob(vehicle.id, advisory))}
        />
      )}
    </Row>
  );
}

export function AdvisoryList({ vehicle }: { vehicle: Vehicle }) {
  return (
    <ListGroup title={advisoryStrings.title}>
      {vehicle.advisories.map((advisory, index) => (
        <AdvisoryRow key={index} vehicle={vehicle} advisory={advisory} />
      ))}
    </ListGroup>
  );
}

interface AdvisoryFieldProps {
  advisories: readonly string[];
  value: string[];
  onChange: (advisories: string[]) => void;
}

/** Selects the advisories that become jobs at check-in. */
export function AdvisoryField({ advisories, value, onChange }: AdvisoryFieldProps) {
  if (advisories.length === 0) return null;
  return (
    <Field label={advisoryStrings.selectionLabel}>
      <ListGroup>
        {advisories.map((advisory, index) => (
          <ChoiceRow
            key={index}
            kind="checkbox"
            title={formatAdvisory(advisory)}
            isSelected={value.includes(advisory)}
            onPress={() => onChange(toggleItem(value, advisory))}
          />
        ))}
      </ListGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET_SIZE.primary, paddingVertical: SPACING.sm },
  title: { flexGrow: 1, flexBasis: '62%' },
});
