import type { Vehicle } from '@prepline/domain';
import { Redirect } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AccuracyBanner } from '@/components/parking/AccuracyBanner';
import { PositionStatusCard } from '@/components/parking/PositionStatusCard';
import { RecentBayNotes } from '@/components/parking/RecentBayNotes';
import { VehicleMap } from '@/components/parking/VehicleMap';
import { VehicleGate } from '@/components/shell/VehicleGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, IconButton, TextField } from '@/components/ui';
import { VehicleScreenFrame } from '@/components/vehicles/VehicleScreenFrame';
import { SPACING } from '@/constants/theme';
import { useParkingForm } from '@/hooks/parking/useParkingForm';
import { usePosition } from '@/hooks/parking/usePosition';
import { useIsReadOnly } from '@/hooks/useNow';
import { parkingStrings } from '@/i18n/parking';
import { selectBestFix } from '@/lib/parking/positionFix';

function RecordParking({ vehicle }: { vehicle: Vehicle }) {
  const position = usePosition(selectBestFix);
  const { pin, setPlacedCoordinate, bayNoteProps, submitForm } = useParkingForm(vehicle.id, position.fix);
  const footer = pin ? (
    <Button label={parkingStrings.savePosition} icon="parking" onPress={submitForm} />
  ) : (
    <Button label={parkingStrings.saveBayNote} variant="secondary" onPress={submitForm} />
  );

  return (
    <VehicleScreenFrame vehicle={vehicle} title={parkingStrings.title} header={<SyncBanner />} footer={footer}>
      {pin ? (
        <>
          <VehicleMap coordinate={pin} accuracyM={pin.accuracyM} onMovePin={setPlacedCoordinate}>
            {pin.accuracyM === null && (
              <View style={styles.resetButton}>
                <IconButton icon="locate" label={parkingStrings.resetPin} onPress={() => setPlacedCoordinate(null)} />
              </View>
            )}
          </VehicleMap>
          <AccuracyBanner accuracyM={pin.accuracyM} />
        </>
      ) : (
        <PositionStatusCard isExpanded position={position} />
      )}
      <TextField
        label={parkingStrings.bayNote}
        placeholder={parkingStrings.bayNotePlaceholder}
        hint={pin ? undefined : parkingStrings.bayNoteOnlyHint}
        autoCorrect={false}
        returnKeyType="done"
        {...bayNoteProps}
      />
      <RecentBayNotes siteId={vehicle.siteId} value={bayNoteProps.value} onChange={bayNoteProps.onChangeText} />
    </VehicleScreenFrame>
  );
}

export function RecordParkingScreen() {
  const isReadOnly = useIsReadOnly();
  return (
    <VehicleGate>
      {(vehicle) =>
        isReadOnly ? <Redirect href={`/vehicles/${vehicle.id}/find`} /> : <RecordParking vehicle={vehicle} />
      }
    </VehicleGate>
  );
}

const styles = StyleSheet.create({ resetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm } });
