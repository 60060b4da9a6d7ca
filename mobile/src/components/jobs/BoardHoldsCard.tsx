import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Divider, Icon, Row } from '@/components/ui';
import { holdStrings } from '@/i18n/holds';
import { boardStrings } from '@/i18n/jobs';
import type { HeldVehicle } from '@/lib/jobs/jobBoard';
import { HeldVehicleRow } from './HeldVehicleRow';

const MAX_ROW_COUNT = 3;

export function BoardHoldsCard({ heldVehicles }: { heldVehicles: readonly HeldVehicle[] }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="hold" size={16} tone="warning" />
        <AppText variant="subheading" role="heading" isFlexible>
          {holdStrings.onHold}
        </AppText>
        <AppText variant="bodyStrong">{boardStrings.formatCarCount(heldVehicles.length)}</AppText>
      </Row>
      {heldVehicles.slice(0, MAX_ROW_COUNT).map((heldVehicle, index) => (
        <Fragment key={heldVehicle.vehicle.id}>
          {index > 0 && <Divider />}
          <HeldVehicleRow {...heldVehicle} />
        </Fragment>
      ))}
      {heldVehicles.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          size="standard"
          label={boardStrings.formatAllHolds(heldVehicles.length)}
          onPress={() => router.navigate('/holds')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
