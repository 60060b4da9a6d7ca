import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Stack';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row isWrapping justify="space-between" style={styles.header}>
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

/** A card of rows with dividers between them. Renders nothing when it has no rows. */
export function ListGroup({
  title,
  trailing,
  children,
}: {
  title?: string;
  trailing?: ReactNode;
  children: ReactNode;
}) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {title ? <SectionHeader title={title} trailing={trailing} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 2 }, header: { marginTop: SPACING.sm } });
