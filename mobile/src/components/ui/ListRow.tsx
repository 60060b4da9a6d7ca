import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { AppText, type TextTone } from './AppText';
import { ChoiceTouchable } from './ChoiceTouchable';
import { useIsFieldsetDisabled } from './Fieldset';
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
  /** Like `trailing`, but keeps the chevron. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({ title, subtitle, icon, tone, leading, value, badge, trailing }: RowContentProps) {
  return (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'action'} />}
      {leading}
      <Row isFlexible isWrapping gap="none" style={styles.content}>
        <Column gap="none" style={styles.titles}>
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {value ? <AppText variant="bodyStrong">{value}</AppText> : null}
        {badge}
        {trailing}
      </Row>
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
      <RowContent {...content} />
      {content.trailing === undefined && <Icon name="forward" size={18} tone="secondary" />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  kind: 'checkbox' | 'radio';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ kind, isSelected, isDisabled: isDisabledByProp, onPress, ...content }: ChoiceRowProps) {
  const isDisabled = useIsFieldsetDisabled() || isDisabledByProp;
  return (
    <ChoiceTouchable role={kind} aria-checked={isSelected} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <Icon
        name={isSelected ? `${kind}Selected` : kind}
        size={28}
        tone={isSelected && !isDisabled ? 'action' : 'secondary'}
      />
      <RowContent {...content} tone={isDisabled ? 'secondary' : content.tone} />
    </ChoiceTouchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const theme = useTheme();
  const isDisabled = useIsFieldsetDisabled();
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
        <RowContent {...content} tone={isDisabled ? 'secondary' : undefined} />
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
    <Row accessible isWrapping justify="space-between" gap="none" style={styles.detailRow}>
      <AppText tone="secondary">{label}</AppText>
      <AppText variant="bodyStrong" selectable>
        {value}
      </AppText>
    </Row>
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
  content: { columnGap: SPACING.md, rowGap: SPACING.xs },
  // A value or badge moves below the title instead of leaving it less than this share of the row.
  titles: { flexGrow: 1, flexBasis: '58%' },
  switchLabel: { flex: 1 },
  detailRow: { columnGap: SPACING.md, paddingVertical: SPACING.md },
});
