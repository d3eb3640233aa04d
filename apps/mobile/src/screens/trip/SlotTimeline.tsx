import type { Booking, Instant } from '@arribo/core';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../ui/theme';

const MARKER_SIZE = 10;

/** A line from the moment of booking to the end of the slot, with the slot as a bar and `now` as a dot. */
export function SlotTimeline({ booking, now }: { booking: Booking; now: Instant }) {
  const styles = useStyles();
  const slotStart = Date.parse(booking.slot.startsAt);
  const timelineStart = Math.min(Date.parse(booking.createdAt), slotStart, now);
  const timelineDuration = Date.parse(booking.slot.endsAt) - timelineStart;
  const getPercentage = (instant: Instant) => ((instant - timelineStart) / timelineDuration) * 100;

  return (
    <View style={styles.timeline}>
      <View style={styles.track} />
      <View style={[styles.slot, { width: `${100 - getPercentage(slotStart)}%` }]} />
      <View style={styles.markerRange}>
        <View style={[styles.marker, { left: `${getPercentage(now)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { height: MARKER_SIZE, justifyContent: 'center', marginTop: 16, marginBottom: 10 },
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  slot: {
    position: 'absolute',
    right: 0,
    minWidth: MARKER_SIZE * 2,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.slotCardAccent,
  },
  markerRange: { position: 'absolute', left: 0, right: MARKER_SIZE },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.full, backgroundColor: colors.textPrimary },
}));
