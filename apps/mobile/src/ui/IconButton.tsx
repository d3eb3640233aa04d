import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { createThemedStyles, radii } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'plain';
}

export function IconButton({ icon, label, onPress, variant = 'filled' }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} hitSlop={8} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={variant === 'filled' ? 'textPrimary' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  filled: { width: 44, backgroundColor: colors.surfaceMuted },
  plain: { width: 32 },
}));
