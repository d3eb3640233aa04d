import Sheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { createThemedStyles, radii, sizes } from './theme';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** Ignores dragging, the backdrop and Android's back button, as during a request. */
  isLocked?: boolean;
  children: ReactNode;
}

/**
 * A sheet that is open for as long as it is rendered. The Modal gives it Android's back button and confines
 * screen readers to it.
 */
export function BottomSheet({ title, onClose, isLocked = false, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel={t('common.close')}
        accessibilityHint={t('common.closeHint')}
      />
    ),
    [isLocked, t],
  );

  function requestClose() {
    if (!isLocked) onClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <GestureHandlerRootView onAccessibilityEscape={requestClose}>
        <Sheet
          accessible={false}
          topInset={insets.top + 8}
          enablePanDownToClose={!isLocked}
          onClose={onClose}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, keyboardHeight) + 12 }]}>
              <Text role="heading" variant="stackTitle">
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own background and handle have English accessibility labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 12,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  content: { gap: 12, paddingHorizontal: sizes.gutter },
}));
