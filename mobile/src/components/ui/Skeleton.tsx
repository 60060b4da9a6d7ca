import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/i18n/common';
import { Card } from './Card';
import { Column, Row } from './Stack';

export function Skeleton({ cardCount = 4 }: { cardCount?: number }) {
  const fill = { backgroundColor: useTheme().border };
  return (
    <Column accessible role="progressbar" aria-label={commonStrings.loading}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.thumbnail, fill]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.shortLine, fill]} />
              <View style={[styles.line, fill]} />
            </Column>
          </Row>
          <View style={[styles.track, fill]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control },
  line: { width: '75%', height: 16, borderRadius: 6 },
  shortLine: { width: '40%', height: 24 },
  track: { height: 6, borderRadius: RADIUS.pill },
});
