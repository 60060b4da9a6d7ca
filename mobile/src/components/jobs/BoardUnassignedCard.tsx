import type { Vehicle } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { VehicleLink } from '@/components/vehicles/VehicleLink';
import { boardStrings } from '@/i18n/jobs';

const MAX_ROW_COUNT = 3;

/** The most urgent of the vehicles that have no process, and so appear on no other card. */
export function BoardUnassignedCard({ vehicles }: { vehicles: readonly Vehicle[] }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="process" size={16} tone="secondary" />
        <AppText variant="subheading" role="heading" isFlexible>
          {boardStrings.unassigned}
        </AppText>
        <AppText variant="bodyStrong">{boardStrings.formatCarCount(vehicles.length)}</AppText>
      </Row>
      <Column gap="none">
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <VehicleLink key={vehicle.id} vehicle={vehicle} />
        ))}
        {vehicles.length > MAX_ROW_COUNT && (
          <AppText variant="captionStrong" tone="secondary">
            {boardStrings.formatMore(vehicles.length - MAX_ROW_COUNT)}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
