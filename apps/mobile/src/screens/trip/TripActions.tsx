import type { Booking } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

interface TripActionsProps {
  assignedBooking: Booking | null;
  isDisabled: boolean;
  onChooseSlot(): void;
  onCancel(booking: Booking): void;
}

export function TripActions({ assignedBooking, isDisabled, onChooseSlot, onCancel }: TripActionsProps) {
  const { t } = useTranslation();
  if (!assignedBooking) return <Button label={t('trip.book')} isDisabled={isDisabled} onPress={onChooseSlot} />;
  return (
    <Row wraps gap={12}>
      <Button
        variant="danger"
        label={t('trip.cancel')}
        isDisabled={isDisabled}
        onPress={() => onCancel(assignedBooking)}
        style={styles.action}
      />
      <Button label={t('trip.change')} isDisabled={isDisabled} onPress={onChooseSlot} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
