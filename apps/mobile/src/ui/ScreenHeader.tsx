import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { COMPACT_FONT_SCALE, sizes } from './theme';

// The longest one-word title still fits between two buttons on a 320 dp screen.
const MAX_TITLE_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, and the smaller title of a stack screen. */
  onBack?(): void;
  trailing?: ReactNode;
  /** A control below the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.header}>
      {onBack && <IconButton icon={ChevronLeftIcon} label={t('common.goBack')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack ? 'stackTitle' : 'tabTitle'} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.gutter, paddingVertical: 12 },
  titles: { flex: 1 },
});
