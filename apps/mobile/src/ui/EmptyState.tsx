import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import { createThemedStyles, radii } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** An illustration between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={30} color="link" />
      </View>
      <Text role="heading" variant="rowTitle" style={styles.centered}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      {children}
      {action && <Button {...action} variant="outline" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: 36,
    borderRadius: radii.slotCard,
    backgroundColor: colors.surfaceMuted,
  },
  iconCircle: { marginBottom: 8, padding: 17, borderRadius: radii.full, backgroundColor: colors.surface },
  centered: { textAlign: 'center' },
  action: { marginTop: 12, paddingHorizontal: 20 },
}));
