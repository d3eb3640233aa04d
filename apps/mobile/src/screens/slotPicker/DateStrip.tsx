import type { LocalDate, SlotDay } from '@arribo/core';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { DateTile } from './DateTile';
import { sizes } from '../../ui/theme';

const TILE_GAP = 4;
// Seven tiles fit a 360 dp screen. The strip scrolls on a narrower one, or with larger text.
const MIN_TILE_WIDTH = 43;

interface DateStripProps {
  /** Starts with today. */
  days: SlotDay[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function DateStrip({ days, selectedDate, onSelect }: DateStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const fittedTileWidth = (width - 2 * sizes.gutter + TILE_GAP) / days.length - TILE_GAP;
  const tileWidth = Math.max(fittedTileWidth, MIN_TILE_WIDTH * fontScale);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedTileCenter = sizes.gutter + selectedIndex * (tileWidth + TILE_GAP) + tileWidth / 2;
  const scrollOffset = Math.max(0, selectedTileCenter - width / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {days.map((day, index) => (
          <DateTile
            key={day.date}
            day={day}
            width={tileWidth}
            isToday={index === 0}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: TILE_GAP, paddingHorizontal: sizes.gutter, paddingBottom: 8 } });
