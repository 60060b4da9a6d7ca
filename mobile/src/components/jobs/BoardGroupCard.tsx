import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row, type TextTone } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { boardStrings } from '@/i18n/jobs';

interface BoardGroupCardProps {
  icon: IconName;
  tone: TextTone;
  title: string;
  vehicleCount: number;
  children: ReactNode;
}

/** A board card for vehicles that are grouped by something other than a process. */
export function BoardGroupCard({ icon, tone, title, vehicleCount, children }: BoardGroupCardProps) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="subheading" role="heading" isFlexible>
          {title}
        </AppText>
        <AppText variant="bodyStrong">{boardStrings.formatCarCount(vehicleCount)}</AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
