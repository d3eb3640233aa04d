import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { COMPACT_FONT_SCALE, radii, useColors, type Tone } from './theme';

export function Badge({ label, tone, hasDot = false }: { label: string; tone: Tone; hasDot?: boolean }) {
  const colors = useColors();
  return (
    <Row gap={6} style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.full },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
