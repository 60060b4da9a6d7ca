import { findProcess } from '@prepline/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, ColourBadge, Column, Divider, Icon, Row } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useSettings } from '@/hooks/useWorkspaceState';
import { getAreaLabel, getSeverityLabel, reviewStrings } from '@/i18n/damage';
import { describeDamage, type DamageFields, type RepairQuote } from '@/lib/damage/damageFields';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { DamageNumber, SEVERITY_TONES } from './DamageNumber';

export function DamageHeading({ fields }: { fields: DamageFields }) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="subheading">{getAreaLabel(fields.area)}</AppText>
      <AppText variant="caption" tone="secondary">
        {describeDamage(fields)}
      </AppText>
    </Column>
  );
}

/** The routed process and the price. `children` are badges that come first. */
export function RepairQuoteRow({ quote, children }: { quote: RepairQuote; children?: ReactNode }) {
  const process = findProcess(useSettings(), quote.processId);
  return (
    <Row isWrapping>
      {children}
      {process && <ColourBadge label={process.name} colour={process.colour} />}
      {quote.needsRoutingReview && <Badge tone="warning" icon="routing" label={reviewStrings.checkRouting} />}
      <AppText
        style={styles.price}
        variant={quote.isPriceMissing ? 'label' : 'subheading'}
        tone={quote.isPriceMissing ? 'warning' : 'primary'}
      >
        {formatJobEstimate(quote)}
      </AppText>
    </Row>
  );
}

interface DamageItemCardProps {
  itemNumber: number;
  fields: DamageFields;
  quote: RepairQuote;
  isSeverityAssumed?: boolean;
  /** Describes the item's job, or an existing job for the same damage. */
  jobBadge?: ReactNode;
  /** A thumbnail. */
  trailing?: ReactNode;
  /** Shown with `onPress`, to say what it does. */
  icon?: IconName;
  onPress?: () => void;
}

export function DamageItemCard({
  itemNumber,
  fields,
  quote,
  isSeverityAssumed,
  jobBadge,
  trailing,
  icon = 'forward',
  onPress,
}: DamageItemCardProps) {
  const severityLabel = getSeverityLabel(fields.severity);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <DamageNumber itemNumber={itemNumber} severity={fields.severity} />
        <DamageHeading fields={fields} />
        {trailing}
        {onPress && <Icon name={icon} size={22} tone="action" />}
      </Row>
      <Divider />
      <RepairQuoteRow quote={quote}>
        {isSeverityAssumed ? (
          <Badge tone="action" icon="error" label={reviewStrings.formatAssumedSeverity(severityLabel)} />
        ) : (
          <Badge tone={SEVERITY_TONES[fields.severity]} label={severityLabel} />
        )}
        {jobBadge}
      </RepairQuoteRow>
    </Card>
  );
}

const styles = StyleSheet.create({ price: { marginLeft: 'auto' } });
