import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { InboxButton } from '@/components/inbox/InboxButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText, Column, Icon, IconButton, Row, Screen, Touchable, type ScreenProps } from '@/components/ui';
import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';
import { shellStrings } from '@/i18n/shell';
import { ReadOnlyBanner } from './ReadOnlyBanner';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'footer'> {
  title: string;
  /** The line above the title. */
  overline: string;
  /** Makes the heading a menu, such as the site filter. */
  onOverlinePress?: () => void;
}

/** The frame of a tab: its heading, the header buttons and the status banners. */
export function TabScreen({ title, overline, onOverlinePress, ...screenProps }: TabScreenProps) {
  const heading = (
    <>
      <Row gap="xs">
        <AppText variant="caption" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {overline}
        </AppText>
        {onOverlinePress && <Icon name="expand" size={14} tone="secondary" />}
      </Row>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
    </>
  );
  const header = (
    <>
      <Row>
        {onOverlinePress ? (
          <Touchable aria-label={overline} onPress={onOverlinePress} style={styles.heading}>
            {heading}
          </Touchable>
        ) : (
          <Column gap="none" isFlexible>
            {heading}
          </Column>
        )}
        <InboxButton />
        <IconButton icon="settings" label={shellStrings.settings} onPress={() => router.navigate('/settings')} />
      </Row>
      <ReadOnlyBanner />
      <SyncBanner />
    </>
  );
  return <Screen {...screenProps} header={header} />;
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
