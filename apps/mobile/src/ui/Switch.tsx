import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from './theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch with a full-size touch target, which React Native's lacks on Android. */
export function Switch({ label, value, onChange }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={{ top: 8, bottom: 8 }}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.activeTrack]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 52, padding: 2, borderRadius: radii.full, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.successFill },
  thumb: { width: 28, height: 28, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
