import type { Member } from '@prepline/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/lib/settings/team';
import { insertEmailBreaks } from '@/lib/text';

/** The screen that the card opens shows the whole name. */
const MAX_LINK_NAME_LINES = 2;

interface MemberCardProps {
  member: Member;
  /** Defaults to the member's email. */
  caption?: string;
  /** Badges. */
  children?: ReactNode;
  onPress?: () => void;
}

export function MemberCard({ member, caption, children, onPress }: MemberCardProps) {
  const theme = useTheme();
  const tone = member.active ? 'action' : 'neutral';
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <View aria-hidden style={[styles.avatar, { backgroundColor: theme.tones[tone].background }]}>
          <AppText variant="subheading" tone={tone} allowFontScaling={false}>
            {getInitials(member.displayName)}
          </AppText>
        </View>
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <AppText variant="bodyStrong" numberOfLines={onPress && MAX_LINK_NAME_LINES}>
              {member.displayName}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {caption ?? insertEmailBreaks(member.email ?? '')}
            </AppText>
          </Column>
          {children ? (
            <Row gap="xs" isWrapping>
              {children}
            </Row>
          ) : null}
        </Column>
        {onPress && <Icon name="forward" size={18} tone="secondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: TARGET_SIZE.standard,
    height: TARGET_SIZE.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
