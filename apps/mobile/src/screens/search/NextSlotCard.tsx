import { formatSlotTimes, getLocalDate, type Booking } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DarkCard } from '../../components/DarkCard';
import { PlateBadge } from '../../components/PlateBadge';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COMPACT_FONT_SCALE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function NextSlotCard({ booking, onPress }: { booking: Booking; onPress(): void }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useNow();
  const day = formatRelativeDate(booking.slot.date, getLocalDate(now, booking.timeZone));
  return (
    <Touchable onPress={onPress}>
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
      </DarkCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 } });
