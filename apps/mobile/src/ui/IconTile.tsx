import { View } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { createThemedStyles, radii } from './theme';

export function IconTile({ icon, isHighlighted = false }: { icon: LucideIcon; isHighlighted?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Icon icon={icon} color={isHighlighted ? 'link' : 'textPrimary'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: 10, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  highlighted: { backgroundColor: colors.primarySurface },
}));
