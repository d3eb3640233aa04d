import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  return <Pressable {...pressableProps} role={role} style={({ pressed }) => [style, pressed && { opacity: 0.65 }]} />;
}
