import { View } from 'react-native';

import type { LucideIcon } from './icons';
import { useColors, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that holds it carries the accessibility label. */
export function Icon({ icon: IconComponent, size = 20, color = 'textPrimary' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} />
    </View>
  );
}
