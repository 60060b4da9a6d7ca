import { router, type Href } from 'expo-router';
import { IconTile, ListRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

interface SettingsLinkProps {
  path: Href;
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
}

export function SettingsLink({ path, icon, iconTone, ...text }: SettingsLinkProps) {
  return <ListRow {...text} leading={<IconTile icon={icon} tone={iconTone} />} onPress={() => router.navigate(path)} />;
}
