import { MAX_PANEL_COUNT } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Field, IconButton, Row } from '@/components/ui';
import { reviewStrings } from '@/i18n/damage';

export function PanelCountField({ value, onChange }: { value: number; onChange: (panelCount: number) => void }) {
  return (
    <Field label={reviewStrings.panels}>
      <Row gap="xs" style={styles.stepper}>
        <IconButton
          icon="remove"
          label={reviewStrings.fewerPanels}
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="heading" isCentred aria-live="polite" style={styles.count}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={reviewStrings.morePanels}
          isDisabled={value >= MAX_PANEL_COUNT}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ stepper: { minHeight: 52 }, count: { minWidth: 20 } });
