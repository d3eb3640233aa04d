import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from './theme';

// The share of the window left between the caret and the keyboard, for the field's error and the main button.
const KEYBOARD_OFFSET_RATIO = 0.3;

export type ScrollContentRef = KeyboardAwareScrollViewRef;

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  ref?: Ref<ScrollContentRef>;
}

/** Returns the padding of a screen's scrolling content. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: sizes.gutter + insets.bottom };
}

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function ScrollContent(scrollProps: ScrollContentProps) {
  const contentStyle = useScrollContentStyle();
  const { height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={height * KEYBOARD_OFFSET_RATIO}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: 12 }]}
    />
  );
}
