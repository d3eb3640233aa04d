import type { SlotDay } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { capitalize, useFormatters } from '../../hooks/useFormatters';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LOW_AVAILABILITY_RATIO = 0.2;
const SELECTION_TIMING = { duration: 120 };

interface DateTileProps {
  day: SlotDay;
  width: number;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DateTile({ day, width, isToday, isSelected, onPress }: DateTileProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, SELECTION_TIMING),
    transform: [{ scale: withTiming(isSelected ? 1 : 0.85, SELECTION_TIMING) }],
  }));
  const isBookable = day.status === 'bookable';
  const unselectedColor = isBookable ? 'textPrimary' : 'textSecondary';

  return (
    <Touchable
      aria-label={`${formatDate(day.date)}, ${t(`slotPicker.dayStatus.${day.status}`)}`}
      aria-selected={isSelected}
      hitSlop={3}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <Text variant="tabLabel" color={isSelected ? 'background' : 'textSecondary'}>
        {capitalize(isToday ? t('dates.today') : formatDate(day.date, 'weekday'))}
      </Text>
      <Text variant="rowTitle" color={isSelected ? 'background' : unselectedColor}>
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
      <View style={[styles.meter, isSelected && styles.selectedMeter]}>
        {isBookable && (
          <View
            style={[
              styles.meterFill,
              day.bookableRatio < LOW_AVAILABILITY_RATIO && styles.lowMeterFill,
              { width: `${day.bookableRatio * 100}%` },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    gap: 3,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  highlight: { position: 'absolute', inset: 0, borderRadius: radii.card, backgroundColor: colors.textPrimary },
  meter: { width: 24, height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  selectedMeter: { backgroundColor: colors.textSecondary },
  meterFill: { minWidth: 4, height: 4, borderRadius: radii.full, backgroundColor: colors.successFill },
  lowMeterFill: { backgroundColor: colors.warningFill },
}));
