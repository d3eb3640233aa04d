import { formatSlotTimes, type BookingStatus, type Slot, type Terminal } from '@arribo/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DarkCard } from './DarkCard';
import { StatusBadge } from './StatusBadge';
import { useFormatters } from '../hooks/useFormatters';
import { Icon } from '../ui/Icon';
import { MapPinIcon } from '../ui/icons';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { textVariants } from '../ui/theme';

// The largest ratio of font size to window width at which the hours fit on one line.
const MAX_FONT_SIZE_RATIO = 0.118;

interface SlotCardProps {
  slot: Slot;
  terminal: Terminal;
  status?: BookingStatus;
  children?: ReactNode;
}

export function SlotCard({ slot, terminal, status, children }: SlotCardProps) {
  const { formatDate, getRelativeDayName } = useFormatters();
  const { width } = useWindowDimensions();
  const dayName = getRelativeDayName(slot.date, terminal.timeZone);
  const fontSize = Math.min(textVariants.slotTime.fontSize, width * MAX_FONT_SIZE_RATIO);
  const isCancelled = status === 'cancelled';

  return (
    <DarkCard>
      <Row isSpread>
        <Text variant="overline" color="textSecondary">
          {dayName ? `${dayName} · ${formatDate(slot.date)}` : formatDate(slot.date)}
        </Text>
        {status && <StatusBadge status={status} />}
      </Row>
      <Text
        variant="slotTime"
        color={isCancelled ? 'textSecondary' : 'textPrimary'}
        allowFontScaling={false}
        style={[{ fontSize }, isCancelled && styles.cancelled]}
      >
        {formatSlotTimes(slot)}
      </Text>
      <Row gap={6}>
        <Icon icon={MapPinIcon} size={16} />
        <Text>{terminal.name}</Text>
      </Row>
      {children}
    </DarkCard>
  );
}

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
