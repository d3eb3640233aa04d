import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import { radii, sizes, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', outline: 'primary', content: 'onPrimary' },
  danger: { fill: 'dangerSurface', outline: 'dangerSurface', content: 'danger' },
  outline: { fill: 'surface', outline: 'textPrimary', content: 'textPrimary' },
  plain: { fill: 'surface', outline: 'surface', content: 'textPrimary' },
  disabled: { fill: 'surfaceMuted', outline: 'surfaceMuted', content: 'inputBorder' },
} satisfies Record<string, Record<'fill' | 'outline' | 'content', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isLoading, style }: ButtonProps) {
  const colors = useColors();
  const { fill, outline, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[outline] }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={content} />}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  label: { textAlign: 'center' },
});
