import { MAX_PANEL_COUNT } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Field, IconButton, Row } from '@/components/ui';
import { reviewStrings } from '@/i18n/damage';

interface PanelCountFieldProps {
  label?: string;
  hint?: string;
  value: number;
  onChange: (panelCount: number) => void;
}

export function PanelCountField({ label = reviewStrings.panels, hint, value, onChange }: PanelCountFieldProps) {
  return (
    <Field label={label} hint={hint}>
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
