import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palettes, radii, ThemeOverride } from '../ui/theme';

/** A card whose content uses the dark theme, whatever the phone's colour scheme. */
export function DarkCard({ children }: { children: ReactNode }) {
  return (
    <ThemeOverride value="dark">
      <View style={styles.card}>{children}</View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: radii.slotCard,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    backgroundColor: palettes.dark.surface,
  },
});
