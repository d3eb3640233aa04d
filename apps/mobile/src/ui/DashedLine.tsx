import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors, type ColorName } from './theme';

/** Fills the free width of a row. */
export function DashedLine({ color }: { color: ColorName }) {
  const colors = useColors();
  return (
    <View style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors[color]} strokeWidth={1.5} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 } });
