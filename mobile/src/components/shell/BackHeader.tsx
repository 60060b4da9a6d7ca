import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
    <Row gap="md">
      <IconButton icon="back" label={commonStrings.back} onPress={navigateBack} />
      {typeof title === 'string' ? (
        <AppText variant="heading" role="heading" isFlexible numberOfLines={2}>
          {title}
        </AppText>
      ) : (
        <Row isFlexible justify="center">
          {title}
        </Row>
      )}
      {trailing}
    </Row>
  );
}
