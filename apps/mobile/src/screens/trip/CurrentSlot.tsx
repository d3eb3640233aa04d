import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../components/FailureBanner';
import { SlotCard } from '../../components/SlotCard';
import { useFailureText } from '../../components/useFailureText';
import type { CachedTrip } from '../../store/tripsSlice';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarPlusIcon } from '../../ui/icons';
import { BookingDetails } from './BookingDetails';

export function CurrentSlot({ cachedTrip: { trip, terminal, currentBooking } }: { cachedTrip: CachedTrip }) {
  const { t } = useTranslation();
  const closedText = useFailureText('trip_closed');

  if (currentBooking) {
    return (
      <>
        {!trip.isOpen && currentBooking.status !== 'completed' && (
          <FailureBanner failure="trip_closed" tone="neutral" />
        )}
        <SlotCard slot={currentBooking.slot} terminal={terminal} status={currentBooking.status}>
          <BookingDetails booking={currentBooking} />
        </SlotCard>
      </>
    );
  }
  if (!trip.isOpen) return <EmptyState {...closedText} />;
  return (
    <EmptyState
      icon={CalendarPlusIcon}
      title={t('trip.noSlot.title')}
      message={t('trip.noSlot.message', { terminal: terminal.name })}
    />
  );
}
