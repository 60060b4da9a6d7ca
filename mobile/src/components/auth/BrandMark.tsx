import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_THEME, PLATE } from '@/constants/theme';

/** The app icon: a P drawn as one line, over a number plate. */
export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={LIGHT_THEME.actionFill} />
      <Path
        d="M34 76V24h19a14 14 0 0 1 0 28H51"
        fill="none"
        stroke={LIGHT_THEME.onFill}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={46} y={69.5} width={27} height={12} rx={3.5} fill={PLATE.background} />
    </Svg>
  );
}
