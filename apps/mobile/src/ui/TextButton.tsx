import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { COMPACT_FONT_SCALE, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** Any colour but "link" is underlined, so that it still reads as a control. */
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'link' }: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} hitSlop={15} style={styles.button}>
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={color !== 'link' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
});
