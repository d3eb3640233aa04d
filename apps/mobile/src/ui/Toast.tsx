import { useEffect, useEffectEvent } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { Text } from './Text';
import { createThemedStyles, radii, shadows, sizes } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4_000;

interface ToastProps {
  message: string;
  tone?: 'success' | 'warning';
  onExpire(): void;
}

export function Toast({ message, tone = 'success', onExpire }: ToastProps) {
  const styles = useStyles();
  const handleExpiry = useEffectEvent(onExpire);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => handleExpiry(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
      <Icon icon={tone === 'success' ? CircleCheckIcon : CircleAlertIcon} color={`${tone}Fill`} />
      <Text variant="bodyStrong" color="background">
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: sizes.gutter,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radii.sheet,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
