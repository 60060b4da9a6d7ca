import { findPriceEntry, type PriceEntry, type Severity } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSettings } from '@/hooks/useWorkspaceState';
import { getSeverityLabel } from '@/i18n/damage';
import { priceStrings } from '@/i18n/workflow';
import { formatPence } from '@/lib/money';
import { capitaliseFirst, joinDetails } from '@/lib/text';
import { formatMinutes } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import { PriceSheet } from './PriceSheet';

function describeLabour({ labourMinutes }: PriceEntry): string {
  return labourMinutes > 0 ? formatMinutes(labourMinutes) : priceStrings.noLabour;
}

export function PriceCell({ repairType, severity }: { repairType: string; severity: Severity }) {
  const theme = useTheme();
  const entry = findPriceEntry(useSettings(), repairType, severity);
  const name = priceStrings.formatCellName(capitaliseFirst(repairType), getSeverityLabel(severity));
  const price = entry ? formatPence(entry.amountPence) : priceStrings.setPrice;

  return (
    <Touchable
      aria-label={`${name}: ${joinDetails(price, entry && describeLabour(entry), entry?.isExample && priceStrings.example)}`}
      onPress={() => openSheet(<PriceSheet repairType={repairType} severity={severity} entry={entry} />)}
      style={[
        styles.cell,
        entry
          ? { backgroundColor: theme.background, borderColor: theme.border }
          : {
              backgroundColor: theme.tones.warning.background,
              borderColor: theme.tones.warning.text,
              borderStyle: 'dashed',
            },
      ]}
    >
      <AppText variant="micro" tone="secondary">
        {getSeverityLabel(severity)}
      </AppText>
      <AppText variant="bodyStrong" tone={entry ? 'primary' : 'warning'}>
        {price}
      </AppText>
      {entry && (
        <AppText variant="caption" tone="secondary">
          {describeLabour(entry)}
        </AppText>
      )}
      {entry?.isExample && (
        <AppText variant="micro" tone="action">
          {priceStrings.example}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
