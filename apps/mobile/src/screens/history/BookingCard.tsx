import { formatSlotTimes, type Booking } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlateBadge } from '../../components/PlateBadge';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function BookingCard({ booking, onPress }: { booking: Booking; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCancelledOrReplaced = booking.status === 'cancelled' || booking.status === 'replaced';
  return (
    <Touchable accessibilityHint={t('history.openReceipt')} onPress={onPress}>
      <Card>
        <View style={styles.content}>
          <Row>
            <Row wraps gap={0} style={styles.slot}>
              <Text
                variant="rowTitle"
                color={isCancelledOrReplaced ? 'textSecondary' : 'textPrimary'}
                style={styles.times}
              >
                {formatSlotTimes(booking.slot)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatDate(booking.slot.date)}
              </Text>
            </Row>
            <StatusBadge status={booking.status} />
          </Row>
          <Row>
            <PlateBadge plate={booking.plate} />
            <Text variant="caption" color="textSecondary" style={styles.terminal}>
              {booking.terminalName}
            </Text>
            <Icon icon={ChevronRightIcon} color="textSecondary" />
          </Row>
        </View>
      </Card>
    </Touchable>
  );
}

export function BookingCardSkeleton() {
  return (
    <Card>
      <View style={styles.content}>
        <Row isSpread>
          <Skeleton height={24} width="52%" />
          <Skeleton height={24} width="26%" />
        </Row>
        <Skeleton height={24} width="70%" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, marginRight: -4, paddingVertical: 14 },
  slot: { flex: 1, alignItems: 'baseline' },
  times: { marginRight: 8 },
  terminal: { flex: 1 },
});
