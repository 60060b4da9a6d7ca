import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { navigateBack } from '@/components/shell/BackHeader';
import { StackScreen } from '@/components/shell/StackScreen';
import { Button, Row } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useCheckInForm, type CheckInDefaults, type CheckInResult } from '@/hooks/vehicles/useCheckInForm';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { commonStrings } from '@/i18n/common';
import { checkInStrings } from '@/i18n/vehicles';
import { AdvisoryField } from './Advisories';
import { ExistingVehicleBanner } from './ExistingVehicleBanner';
import { LookupResult } from './LookupResult';
import { PlateInput } from './PlateInput';
import { PrepPlanField } from './PrepPlanField';
import { DescriptionFields, StockFields } from './VehicleFormFields';

interface CheckInFormProps {
  defaults: CheckInDefaults;
  /** Replaces the look-up prompt while the registration is empty. */
  notice: ReactNode;
  onCheckedIn: (result: CheckInResult) => void;
}

export function CheckInForm({ defaults, notice, onCheckedIn }: CheckInFormProps) {
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { form, lookup, existingVehicle, isDuplicate, ...checkIn } = useCheckInForm(defaults, onCheckedIn);
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const isReadOnly = useIsReadOnly();
  const visibleNotice = form.values.registration === '' && notice;

  const footer = (
    <Row align="stretch">
      <Button
        isFlexible
        variant="secondary"
        label={checkInStrings.submitAndRepeat}
        isDisabled={isDuplicate}
        onPress={() => checkIn.submitCheckIn({ shouldAddAnother: true })}
      />
      {visibleNotice ? (
        <Button style={styles.doneButton} label={commonStrings.done} onPress={navigateBack} />
      ) : (
        <Button
          isFlexible
          label={checkInStrings.submit}
          isDisabled={isDuplicate}
          onPress={() => checkIn.submitCheckIn({ shouldAddAnother: false })}
        />
      )}
    </Row>
  );

  return (
    <StackScreen title={checkInStrings.title} footer={footer}>
      <PlateInput {...form.getTextProps('registration')} onChangeText={checkIn.changeRegistration} />
      {visibleNotice}
      {existingVehicle && <ExistingVehicleBanner vehicle={existingVehicle} isDuplicate={isDuplicate} />}
      {!isDuplicate && !visibleNotice && !isReadOnly && (
        <LookupResult
          status={checkIn.lookupStatus}
          lookup={lookup}
          values={form.values}
          onEdit={isEditingDetails ? undefined : () => setIsEditingDetails(true)}
        />
      )}
      {isEditingDetails && <DescriptionFields form={form} />}
      <StockFields vehicleId={checkIn.vehicleId} form={form} lastTestMileage={lookup?.lastTestMileage ?? null} />
      <PrepPlanField value={checkIn.prepPlanId} onChange={checkIn.setPrepPlanId} />
      {lookup && (
        <AdvisoryField
          advisories={lookup.advisories}
          value={checkIn.selectedAdvisories}
          onChange={checkIn.setSelectedAdvisories}
        />
      )}
    </StackScreen>
  );
}

// Its one word cannot wrap, so it grows but does not shrink.
const styles = StyleSheet.create({ doneButton: { flexGrow: 1 } });
