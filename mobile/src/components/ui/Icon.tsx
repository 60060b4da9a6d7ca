import Ionicons from '@expo/vector-icons/Ionicons';
import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';
import { getTextColour, type TextTone } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  colour?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary', colour }: IconProps) {
  const theme = useTheme();
  return <Ionicons name={ICONS[name]} size={size} color={colour ?? getTextColour(theme, tone)} aria-hidden />;
}
