import { DEFAULT_TIME_ZONE, type Booking } from '@arribo/core';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingCard, BookingCardSkeleton } from './BookingCard';
import { CacheBanner } from '../../components/CacheBanner';
import { FailureBanner } from '../../components/FailureBanner';
import { useFormatters } from '../../hooks/useFormatters';
import type { Query } from '../../hooks/useQuery';
import { useSubmission } from '../../hooks/useSubmission';
import type { CachedBookingList } from '../../store/historySlice';
import { loadNextHistoryPage } from '../../store/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarSearchIcon, CloudOffIcon } from '../../ui/icons';
import { SectionHeading } from '../../ui/SectionHeading';
import { SkeletonGroup } from '../../ui/Skeleton';
import { sizes } from '../../ui/theme';

interface BookingListProps {
  list: CachedBookingList;
  query: Query;
  onOpenBooking(booking: Booking): void;
  onChangeRange(): void;
}

export function BookingList({ list, query, onOpenBooking, onChangeRange }: BookingListProps) {
  const { t } = useTranslation();
  const { formatDate, getRelativeDayName } = useFormatters();
  const dispatch = useAppDispatch();
  const nextPage = useSubmission();
  const isOffline = query.failure === 'offline';

  function loadNextPage() {
    if (list.nextCursor && !isOffline) void nextPage.submitRequest(() => dispatch(loadNextHistoryPage()));
  }

  function formatHeading({ createdDate, timeZone }: Booking) {
    const dayName = getRelativeDayName(createdDate, timeZone);
    return dayName
      ? t('history.bookedRecently', { dayName })
      : t('history.bookedOn', { date: formatDate(createdDate) });
  }

  function renderBooking({ item: booking, index }: ListRenderItemInfo<Booking>) {
    const startsDay = booking.createdDate !== list.bookings[index - 1]?.createdDate;
    return (
      <View style={[styles.item, startsDay && styles.firstOfDay]}>
        {startsDay && <SectionHeading title={formatHeading(booking)} />}
        <BookingCard booking={booking} onPress={() => onOpenBooking(booking)} />
      </View>
    );
  }

  function renderFooter() {
    if (!list.nextCursor && !list.isTruncated) return null;
    if (isOffline || list.isTruncated)
      return <Banner tone="neutral" icon={CloudOffIcon} title={t('history.moreWhenOnline')} />;
    if (nextPage.errorCode) {
      return (
        <FailureBanner failure={nextPage.errorCode} action={{ label: t('common.retry'), onPress: loadNextPage }} />
      );
    }
    return (
      <SkeletonGroup>
        <BookingCardSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <FlashList
      testID="booking-list"
      data={list.bookings}
      keyExtractor={({ id }) => id}
      renderItem={renderBooking}
      // By default FlashList keeps the first visible row in place, which would hide new bookings above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshing={query.isRefreshing}
      onRefresh={query.pullToRefresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <CacheBanner
          query={query}
          cachedAt={list.cachedAt}
          timeZone={list.bookings[0]?.timeZone ?? DEFAULT_TIME_ZONE}
        />
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={renderFooter()}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarSearchIcon}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={isOffline ? undefined : { label: t('history.empty.action'), onPress: onChangeRange }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
  header: { paddingBottom: 8 },
  item: { gap: 12, paddingBottom: 12 },
  firstOfDay: { paddingTop: 6 },
});
