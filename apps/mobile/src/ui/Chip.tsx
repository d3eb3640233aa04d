import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import { createThemedStyles, radii } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled, style }: ChipProps) {
  const styles = useStyles();
  const unselectedColor = isDisabled ? 'inputBorder' : 'textPrimary';
  const contentColor = isSelected ? 'background' : unselectedColor;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-selected={isSelected}
      hitSlop={4}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={16} color={contentColor} />}
      <Text variant="captionStrong" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
