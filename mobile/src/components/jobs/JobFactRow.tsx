import { StyleSheet } from 'react-native';
import { AppText, DetailRow, Icon, Row, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';

interface JobFactRowProps {
  label: string;
  value: string;
  /** Makes the row a button. */
  onEdit?: () => void;
}

export function JobFactRow({ label, value, onEdit }: JobFactRowProps) {
  if (!onEdit) return <DetailRow label={label} value={value} />;
  return (
    <Touchable onPress={onEdit} style={styles.row}>
      <Row isFlexible isWrapping justify="space-between" gap="none" style={styles.texts}>
        <AppText tone="secondary">{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
      <Icon name="forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.standard,
    paddingVertical: SPACING.md,
  },
  texts: { columnGap: SPACING.md },
});
