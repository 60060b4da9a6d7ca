import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText, type TextTone } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: TextTone;
  leading?: ReactNode;
  /** Text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
}

function RowContent({ title, subtitle, icon, tone, leading, value, trailing }: RowContentProps) {
  return (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'action'} />}
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
}

/** With `onPress` and no `trailing`, shows a chevron. Pass `trailing={null}` for a row that acts in place. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => unknown }) {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent trailing={<Icon name="forward" size={18} tone="secondary" />} {...content} />
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  kind: 'checkbox' | 'radio';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ kind, isSelected, isDisabled, onPress, ...content }: ChoiceRowProps) {
  return (
    <Touchable role={kind} aria-checked={isSelected} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <Icon
        name={isSelected ? `${kind}Selected` : kind}
        size={28}
        tone={isSelected && !isDisabled ? 'action' : 'secondary'}
      />
      <RowContent {...content} tone={isDisabled ? 'secondary' : content.tone} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <Row gap="md">
      {/* The label widens the switch's touch target; screen readers use the switch itself. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={[styles.row, styles.switchLabel]}
      >
        <RowContent {...content} />
      </Touchable>
      <Switch
        aria-label={content.title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={theme.onFill}
        trackColor={{ false: theme.textSecondary, true: theme.actionFill }}
      />
    </Row>
  );
}

/** A label and its value, such as "Fuel" and "Petrol". */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={[styles.row, styles.detailRow]}>
      <AppText tone="secondary" style={styles.detailLabel}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" isFlexible selectable style={styles.detailValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.primary,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  switchLabel: { flex: 1 },
  detailRow: { minHeight: TARGET_SIZE.standard },
  detailLabel: { maxWidth: '50%' },
  detailValue: { textAlign: 'right' },
});
