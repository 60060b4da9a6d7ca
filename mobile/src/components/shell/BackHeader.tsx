import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Row } from '@/components/ui';
import { commonStrings } from '@/i18n/common';

/** A screen opened from a link may have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface BackHeaderProps {
  title: ReactNode;
  trailing?: ReactNode;
}

export function BackHeader({ title, trailing }: BackHeaderProps) {
  return (
    <Row gap="md" isWrapping justify="flex-end">
      <IconButton icon="back" label={commonStrings.back} onPress={navigateBack} />
      {typeof title === 'string' ? (
        <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      ) : (
        <Row justify="center" style={styles.title}>
          {title}
        </Row>
      )}
      {trailing}
    </Row>
  );
}

// Yoga ignores the basis of a row's only flexible child if it can also shrink, and the row would never wrap.
const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 0, flexBasis: '38%', minWidth: 0 } });
