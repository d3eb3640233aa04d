import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { COMPACT_FONT_SCALE, radii, useColors, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const colors = useColors();
  const isHint = tone === 'neutral';
  const titleColor = isHint ? 'textPrimary' : tone;
  useAnnouncement(isHint ? undefined : [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon icon={icon} color={titleColor} />
      <View style={styles.content}>
        <Text variant="bodyStrong" color={titleColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {message}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={titleColor} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: 12, borderRadius: radii.card },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { paddingTop: 6, paddingBottom: 2 },
});
