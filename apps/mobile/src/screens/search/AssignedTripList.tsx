import { formatSlotTimes, type TripReference } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssignedTrip } from './useAssignedTrips';
import { PlateBadge } from '../../components/PlateBadge';
import { capitalize, useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { isCacheStale } from '../../store/cacheAge';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { SectionHeading } from '../../ui/SectionHeading';
import { Touchable } from '../../ui/Touchable';

/** Gives a dispatcher one tap to each truck that the five recent searches cannot hold. */
export function AssignedTripList({ trips, onOpen }: { trips: AssignedTrip[]; onOpen(reference: TripReference): void }) {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDate } = useFormatters();
  const now = useNow();

  function renderTrip({ tripId, taxpayerId, booking, cachedAt }: AssignedTrip) {
    const { slot, plate, terminalName, timeZone } = booking;
    const lines = [`${capitalize(formatRelativeDate(slot.date, timeZone))} · ${terminalName}`];
    if (isCacheStale(cachedAt, now))
      lines.push(t('cache.age', { time: formatInstant(Date.parse(cachedAt), timeZone) }));
    return (
      <Touchable key={tripId} onPress={() => onOpen({ tripId, taxpayerId })}>
        <ListItem title={formatSlotTimes(slot)} description={lines.join('\n')} hasSingleLineTitle>
          <PlateBadge plate={plate} />
        </ListItem>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('search.savedSlots')} />
      <Card>{trips.map(renderTrip)}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12, paddingTop: 12 } });
