import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from './theme';

// Leaves room below the focused field for its error and the main button.
const KEYBOARD_CLEARANCE = 150;

export type ScrollContentRef = KeyboardAwareScrollViewRef;

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  gap?: number;
  ref?: Ref<ScrollContentRef>;
}

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function ScrollContent({ gap = 12, ...scrollProps }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap,
        paddingHorizontal: sizes.gutter,
        paddingTop: 4,
        paddingBottom: sizes.gutter + insets.bottom,
      }}
    />
  );
}
