import type { Job } from '@prepline/domain';
import { useEffect, useState } from 'react';
import { AppText, Button, Row, Sheet } from '@/components/ui';
import { testResultStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { joinDetails } from '@/lib/text';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';

export type TestResult = NonNullable<Job['testResult']>;

// Pass opens where Complete was, so the second half of a double tap must not answer.
const INERT_MS = 500;

export function TestResultSheet({
  vehicle,
  job,
  onSelect,
}: VehicleJob & { onSelect: (result: TestResult) => unknown }) {
  const [isInert, setIsInert] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsInert(false), INERT_MS);
    return () => clearTimeout(timer);
  }, []);

  function selectResult(result: TestResult): void {
    closeSheet();
    onSelect(result);
  }

  const footer = (
    <Row isWrapping>
      <Button
        isFlexible
        variant="danger"
        icon="close"
        label={testResultStrings.fail}
        isInert={isInert}
        onPress={() => selectResult('fail')}
      />
      <Button
        isFlexible
        icon="check"
        label={testResultStrings.pass}
        isInert={isInert}
        onPress={() => selectResult('pass')}
      />
    </Row>
  );
  return (
    <Sheet
      title={testResultStrings.title}
      subtitle={joinDetails(formatRegistration(vehicle.registration), job.title)}
      footer={footer}
    >
      <AppText tone="secondary">{testResultStrings.explanation}</AppText>
    </Sheet>
  );
}
