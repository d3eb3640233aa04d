import {
  formatLocalTime,
  getCancellationCutoff,
  getLocalDate,
  getSlotPhase,
  type Booking,
  type Instant,
} from '@arribo/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotTimeline } from './SlotTimeline';
import { capitalize, formatDuration, useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createThemedStyles, type ColorName } from '../../ui/theme';
import { useScaledWindowWidth } from '../../ui/useScaledWindowWidth';

const MIN_WIDTH_FOR_DISTANCE = 390;

/** The lower part of the slot card: a countdown while the slot is ahead, and the outcome afterwards. */
export function BookingDetails({ booking }: { booking: Booking }) {
  const styles = useStyles();
  const now = useNow();
  if (booking.status === 'assigned' && getSlotPhase(booking.slot, now) !== 'ended') {
    return <Countdown booking={booking} now={now} />;
  }
  return (
    <View style={styles.outcome}>
      <Outcome booking={booking} now={now} />
    </View>
  );
}

interface DetailsProps {
  booking: Booking;
  now: Instant;
}

function Countdown({ booking, now }: DetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { slot, timeZone, kmRemaining } = booking;
  const hasRoomForDistance = useScaledWindowWidth() >= MIN_WIDTH_FOR_DISTANCE;
  const phase = getSlotPhase(slot, now);
  const isInProgress = phase === 'in_progress';

  function formatCutoff() {
    const cutoff = getCancellationCutoff(slot);
    const date = getLocalDate(cutoff, timeZone);
    const time = formatLocalTime(cutoff, timeZone);
    return date === slot.date ? time : `${formatDate(date, 'weekday')} ${time}`;
  }

  return (
    <>
      <SlotTimeline booking={booking} now={now} />
      <Row isSpread wraps gap={12}>
        <LabelledValue
          label={isInProgress ? t('trip.endsIn') : t('trip.startsIn')}
          value={formatDuration(differenceInMinutes(isInProgress ? slot.endsAt : slot.startsAt, now))}
          color="slotCardAccent"
        />
        {phase === 'upcoming' && <LabelledValue label={t('trip.cancelUntil')} value={formatCutoff()} />}
        {phase === 'inside_cutoff' && (
          <LabelledValue label={t('trip.cancellation')} value={t('trip.cancellationClosed')} color="textSecondary" />
        )}
        {kmRemaining !== null && hasRoomForDistance && (
          <LabelledValue label={t('trip.distance')} value={`${kmRemaining} km`} />
        )}
      </Row>
    </>
  );
}

function Outcome({ booking, now }: DetailsProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();

  if (booking.status === 'completed') {
    const completedAt = formatInstant(Date.parse(booking.updatedAt), booking.timeZone);
    return <LabelledValue label={t('trip.unloaded')} value={capitalize(completedAt)} />;
  }
  if (booking.status === 'cancelled') {
    const reason = booking.cancelReason ? t(`cancel.reasons.${booking.cancelReason}`) : t('trip.cancelledByTerminal');
    return <LabelledValue label={t('trip.reason')} value={booking.cancelNote ?? reason} />;
  }
  return (
    <>
      <Text variant="rowTitle" color="slotCardAccent">
        {t('trip.ended.title')}
      </Text>
      <Text color="textSecondary">{t('trip.ended.message')}</Text>
    </>
  );
}

function LabelledValue({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.labelledValue}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="rowTitle" color={color}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outcome: { gap: 2, marginTop: 12, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  labelledValue: { gap: 2, flexShrink: 1 },
}));
