import {
  buildSlotDays,
  calculateEarliestReachableTime,
  getAssignedBooking,
  type ApiErrorCode,
  type LocalDate,
  type Slot,
} from '@arribo/core';
import { useCallback, useState } from 'react';

import { useSlots } from './useSlots';
import { useCachedTrip } from '../../hooks/useCachedTrip';
import { useNow } from '../../hooks/useNow';
import { useTripSubmission } from '../../hooks/useTripSubmission';
import type { RootStackParamList } from '../../navigation/types';
import { assignSlot } from '../../store/bookingThunks';

/** True for a refusal that choosing another slot resolves. */
function isSlotRefusal(code: ApiErrorCode): boolean {
  return ['slot_unavailable', 'slot_not_found', 'slot_unreachable', 'slot_outside_window'].includes(code);
}

export function useSlotPicker({ tripId, taxpayerId, position }: RootStackParamList['SlotPicker']) {
  const cachedTrip = useCachedTrip(tripId);
  const { trip, terminal } = cachedTrip;
  const assignedBooking = getAssignedBooking(cachedTrip);
  const now = useNow();
  const { slots, isLive, query } = useSlots(terminal.id);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  // A copy, so that live updates leave the open confirm sheet alone.
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);

  const submission = useTripSubmission({
    tripId,
    taxpayerId,
    successToast: assignedBooking ? 'changed' : 'booked',
    onFinish: () => setSelectedSlot(null),
    onError(code) {
      if (!isSlotRefusal(code)) return;
      setSelectedSlot(null);
      query.refetch();
    },
  });

  const earliestReachableTime = calculateEarliestReachableTime(now, position, terminal.avgSpeedKmh);
  const days = slots
    ? buildSlotDays(slots, {
        now,
        earliestReachableTime,
        timeZone: terminal.timeZone,
        currentSlotId: assignedBooking?.slotId ?? null,
      })
    : [];

  const { clearError } = submission;
  const selectSlot = useCallback(
    (slot: Slot | null) => {
      clearError();
      setSelectedSlot(slot);
    },
    [clearError],
  );

  function confirmSlot(slot: Slot) {
    const expectedBookingId = trip.currentBookingId ?? '';
    return submission.submitChange(assignSlot({ taxpayerId, tripId, slotId: slot.id, ...position, expectedBookingId }));
  }

  return {
    cachedTrip,
    query,
    isLive,
    days,
    selectedDay: days.find(({ date }) => date === selectedDate) ?? days[0],
    earliestReachableTime,
    selectedSlot,
    submission,
    slotRefusal: submission.errorCode && isSlotRefusal(submission.errorCode) ? submission.errorCode : null,
    selectDate: setSelectedDate,
    selectSlot,
    confirmSlot,
  };
}
