import { formatPlate } from '@arribo/core';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { COMPACT_FONT_SCALE, createThemedStyles } from '../ui/theme';

/** A plate drawn as the Mercosur plate. */
export function PlateBadge({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text color="plateText" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plate: {
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.plateText,
    backgroundColor: colors.plateSurface,
  },
  band: { height: 5, backgroundColor: colors.plateBand },
  text: { paddingHorizontal: 7, paddingVertical: 2, fontSize: 13, fontWeight: '800', letterSpacing: 0.6 },
}));
