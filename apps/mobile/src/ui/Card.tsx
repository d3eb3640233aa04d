import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, sizes } from './theme';

interface CardProps {
  /** Several children are separated by dividers. */
  children: ReactNode;
  variant?: 'outlined' | 'selected' | 'muted';
}

export function Card({ children, variant = 'outlined' }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant]]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

export function DividedList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: sizes.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  outlined: { borderColor: colors.border, boxShadow: shadows.card },
  selected: { borderColor: colors.textPrimary, boxShadow: `0 0 0 1px ${colors.textPrimary}` },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  divided: { borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));
