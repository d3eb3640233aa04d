import type { Booking, HistoryRange } from '@arribo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingCardSkeleton } from './BookingCard';
import { BookingList } from './BookingList';
import { RangeChips } from './RangeChips';
import { RangeSheet } from './RangeSheet';
import { useHistory } from './useHistory';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { historyRangeChanged } from '../../store/historySlice';
import { useAppDispatch } from '../../store/hooks';
import { ScrollContent } from '../../ui/ScrollContent';
import { sizes } from '../../ui/theme';

const SKELETON_ROW_COUNT = 5;

interface TaxpayerHistoryProps {
  taxpayerId: string;
  onOpenBooking(booking: Booking): void;
}

export function TaxpayerHistory({ taxpayerId, onOpenBooking }: TaxpayerHistoryProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, list, range } = useHistory(taxpayerId);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const selectRange = (selectedRange: HistoryRange) => dispatch(historyRangeChanged(selectedRange));
  const openRangeSheet = () => setIsChoosingRange(true);

  return (
    <>
      <View style={styles.controls}>
        <RangeChips
          range={range}
          isDisabled={query.failure === 'offline'}
          onSelect={selectRange}
          onCustomize={openRangeSheet}
        />
      </View>
      {list ? (
        <BookingList list={list} query={query} onOpenBooking={onOpenBooking} onChangeRange={openRangeSheet} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} messages={{ offline: t('history.notSaved') }}>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
              <BookingCardSkeleton key={index} />
            ))}
          </QueryPlaceholder>
        </ScrollContent>
      )}
      {isChoosingRange && (
        <RangeSheet initialRange={range} onSubmit={selectRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 8 },
});
