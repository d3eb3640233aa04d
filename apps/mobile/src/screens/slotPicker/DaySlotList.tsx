import { getSlotPhase, isSlotReachable, type Instant, type Slot, type SlotOption } from '@arribo/core';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View, type FlatList, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { SlotRow } from './SlotRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { Query } from '../../hooks/useQuery';
import { DashedLine } from '../../ui/DashedLine';
import { Icon } from '../../ui/Icon';
import { TruckIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { useScrollContentStyle } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';

// Keeps part of the last unreachable row in view, to show that the list continues upwards.
const SCROLL_MARGIN = 40;

interface DaySlotListProps {
  options: SlotOption[];
  earliestReachableTime: Instant;
  timeZone: string;
  query: Query;
  header: ReactNode;
  onSelect(slot: Slot): void;
}

export function DaySlotList({ options, earliestReachableTime, timeZone, query, header, onSelect }: DaySlotListProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const listRef = useRef<FlatList<SlotOption>>(null);
  const contentStyle = useScrollContentStyle();
  const hasScrolledRef = useRef(false);
  const unreachableOptions = options.filter(({ slot }) => !isSlotReachable(slot, earliestReachableTime));
  const reachableOptions = options.slice(unreachableOptions.length);
  const firstBookableOption = options.find(({ availability }) => availability === 'bookable');

  function scrollToDivider(event: LayoutChangeEvent) {
    if (hasScrolledRef.current || !firstBookableOption) return;
    hasScrolledRef.current = true;
    listRef.current?.scrollToOffset({ offset: event.nativeEvent.layout.y - SCROLL_MARGIN, animated: false });
  }

  function renderOption(option: SlotOption) {
    return (
      <Animated.View key={option.slot.id} entering={FadeIn} exiting={FadeOut} style={styles.row}>
        <SlotRow
          {...option}
          hasEnded={getSlotPhase(option.slot, now) === 'ended'}
          isFirstReachable={unreachableOptions.length > 0 && option === firstBookableOption}
          onSelect={onSelect}
        />
      </Animated.View>
    );
  }

  const unreachableSection = unreachableOptions.length > 0 && (
    <>
      {unreachableOptions.map(renderOption)}
      <Row onLayout={scrollToDivider} style={styles.divider}>
        <Icon icon={TruckIcon} size={16} color="link" />
        <Text variant="badge" color="link">
          {t('slotPicker.earliestArrival', { time: formatInstant(earliestReachableTime, timeZone) })}
        </Text>
        <DashedLine color="link" />
      </Row>
    </>
  );

  return (
    <Animated.FlatList
      ref={listRef}
      data={reachableOptions}
      keyExtractor={({ slot }) => slot.id}
      renderItem={({ item }) => renderOption(item)}
      windowSize={3}
      // Rows animate when a slot fills or frees up, not when the user changes day.
      itemLayoutAnimation={LinearTransition}
      skipEnteringExitingAnimations
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl refreshing={query.isRefreshing} onRefresh={query.pullToRefresh} />}
      ListHeaderComponent={
        <>
          {header && <View style={styles.row}>{header}</View>}
          {unreachableSection}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 8 }, divider: { paddingTop: 4, paddingBottom: 12 } });
