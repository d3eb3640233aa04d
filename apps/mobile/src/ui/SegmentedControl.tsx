import { View } from 'react-native';

import { Text } from './Text';
import { COMPACT_FONT_SCALE, createThemedStyles, radii } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'background' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexDirection: 'row', padding: 4, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, minHeight: 40, justifyContent: 'center', padding: 4, borderRadius: radii.full },
  selected: { backgroundColor: colors.textPrimary },
  label: { textAlign: 'center' },
}));
