import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  wraps?: boolean;
}

export function Row({ gap = 8, isSpread = false, wraps = false, style, ...viewProps }: RowProps) {
  return <View {...viewProps} style={[styles.row, { gap }, isSpread && styles.spread, wraps && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
