import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '../ui/theme';

/** The mark of assets/logo.svg on the brand colour. */
export function Logo({ size, shape }: { size: number; shape: 'circle' | 'square' }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 39 39">
      <Rect width={39} height={39} rx={shape === 'circle' ? 19.5 : 9} fill={colors.primary} />
      <G
        transform="translate(10 9.5)"
        fill="none"
        stroke={colors.onPrimary}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M1.5 17.5 8 1.5h3l6.5 16" strokeWidth={3} />
        <Path d="M9.5 9.3v1.6m0 3.8v3.2" strokeWidth={2} />
      </G>
    </Svg>
  );
}
