import { formatSlotTimes, type TripReference } from '@arribo/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AssignedTrip } from './useAssignedTrips';
import { DarkCard } from '../../components/DarkCard';
import { PlateBadge } from '../../components/PlateBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { isCacheStale } from '../../store/cacheAge';
import { useAppDispatch } from '../../store/hooks';
import { refreshTrip } from '../../store/tripThunks';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COMPACT_FONT_SCALE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function NextSlotCard({ trip, onOpen }: { trip: AssignedTrip; onOpen(reference: TripReference): void }) {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDate } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { tripId, taxpayerId, booking, cachedAt } = trip;
  const { failure } = useQuery(
    useCallback((signal) => dispatch(refreshTrip({ tripId, taxpayerId }, signal)), [dispatch, taxpayerId, tripId]),
  );

  const day = formatRelativeDate(booking.slot.date, booking.timeZone);
  return (
    <Touchable onPress={() => onOpen({ tripId, taxpayerId })}>
      <DarkCard>
        <Text variant="overline" color="textSecondary">
          {`${t('search.nextSlot')} · ${day}`}
        </Text>
        <Row>
          <Row isSpread wraps gap={4} style={styles.slot}>
            <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatSlotTimes(booking.slot)}
            </Text>
            <PlateBadge plate={booking.plate} />
          </Row>
          <Icon icon={ChevronRightIcon} />
        </Row>
        <Text>{booking.terminalName}</Text>
        {(failure !== null || isCacheStale(cachedAt, now)) && (
          <Text variant="caption" color="warning">
            {t('cache.age', { time: formatInstant(Date.parse(cachedAt), booking.timeZone) })}
          </Text>
        )}
      </DarkCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
