import {
  formatSlotTimes,
  getAssignedBooking,
  getCancellationCutoff,
  getSlotPhase,
  type Position,
  type Slot,
} from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailRow } from '../../components/DetailRow';
import { PlateBadge } from '../../components/PlateBadge';
import { SlotCard } from '../../components/SlotCard';
import { SubmitSection } from '../../components/SubmitSection';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { SubmissionState } from '../../hooks/useSubmission';
import type { CachedTrip } from '../../store/tripsSlice';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/Card';
import { RepeatIcon, RouteIcon, TruckIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';

interface ConfirmSlotSheetProps {
  slot: Slot;
  cachedTrip: CachedTrip;
  position: Position;
  submission: SubmissionState;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSlotSheet({
  slot,
  cachedTrip,
  position,
  submission,
  onConfirm,
  onClose,
}: ConfirmSlotSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatInstant } = useFormatters();
  const now = useNow();
  const { trip, terminal } = cachedTrip;
  const replacedSlot = getAssignedBooking(cachedTrip)?.slot;
  const positionName = t(`position.${position.positionMode}.title`);

  function getFootnote() {
    if (getSlotPhase(slot, now) !== 'upcoming') return t('slotPicker.confirm.notCancellable');
    if (replacedSlot) return t('slotPicker.confirm.keepsCurrent');
    return t('slotPicker.confirm.cancellable', {
      time: formatInstant(getCancellationCutoff(slot), terminal.timeZone),
    });
  }

  return (
    <BottomSheet
      title={replacedSlot ? t('slotPicker.confirm.changeTitle') : t('slotPicker.confirm.bookTitle')}
      isLocked={submission.isPending}
      onClose={onClose}
    >
      <SlotCard slot={slot} terminal={terminal} />
      <DividedList>
        <DetailRow icon={TruckIcon} label={t('trip.plate')}>
          <PlateBadge plate={trip.plate} />
        </DetailRow>
        <DetailRow
          icon={RouteIcon}
          label={t('slotPicker.confirm.position')}
          value={position.kmRemaining === null ? positionName : `${positionName}, ${position.kmRemaining} km`}
        />
        {replacedSlot && (
          <DetailRow icon={RepeatIcon} label={t('slotPicker.confirm.replaces')}>
            <Text variant="bodyStrong" style={styles.replaced}>
              {`${formatDate(replacedSlot.date)}, ${formatSlotTimes(replacedSlot)}`}
            </Text>
          </DetailRow>
        )}
      </DividedList>
      <Text variant="caption" color="textSecondary">
        {getFootnote()}
      </Text>
      <SubmitSection label={t('slotPicker.confirm.submit')} submission={submission} onSubmit={onConfirm} />
      <Button variant="plain" label={t('common.back')} isDisabled={submission.isPending} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ replaced: { textDecorationLine: 'line-through' } });
