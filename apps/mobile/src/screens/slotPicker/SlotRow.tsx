import { formatSlotTimes, type Slot, type SlotOption } from '@arribo/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const LOW_REMAINING_CAPACITY = 2;
const CARD_VARIANTS = { bookable: 'outlined', unreachable: 'muted', current: 'selected' } as const;

interface SlotRowProps extends SlotOption {
  hasEnded: boolean;
  isFirstReachable: boolean;
  onSelect(slot: Slot): void;
}

/** Memoised, so that a live update renders only the rows that it changes. */
export const SlotRow = memo(function SlotRow(props: SlotRowProps) {
  const { t } = useTranslation();
  const { slot, availability, remainingCapacity, startedYesterday, hasEnded, isFirstReachable, onSelect } = props;
  const capacityTone = remainingCapacity <= LOW_REMAINING_CAPACITY ? 'warning' : 'success';
  const isUnreachable = availability === 'unreachable';
  const notes = [
    startedYesterday && t('slotPicker.startedYesterday'),
    hasEnded && t('slotPicker.ended'),
    isUnreachable && !hasEnded && t('slotPicker.unreachable'),
    isFirstReachable && t('slotPicker.firstReachable'),
  ].filter(Boolean);

  return (
    <Touchable disabled={availability !== 'bookable'} onPress={() => onSelect(slot)}>
      <Card variant={CARD_VARIANTS[availability]}>
        <Row isSpread wraps style={styles.row}>
          <View style={styles.text}>
            <Text variant="rowTitle" color={isUnreachable ? 'textSecondary' : 'textPrimary'}>
              {formatSlotTimes(slot)}
            </Text>
            {notes.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {notes.join(' · ')}
              </Text>
            )}
          </View>
          <Row gap={4}>
            {availability === 'current' ? (
              <Badge label={t('slotPicker.current')} tone="info" hasDot />
            ) : (
              <Badge
                label={t('slotPicker.capacity', { count: remainingCapacity })}
                tone={isUnreachable ? 'neutral' : capacityTone}
              />
            )}
            {availability === 'bookable' && <Icon icon={ChevronRightIcon} color="textSecondary" />}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 58, alignContent: 'center', marginRight: -4, paddingVertical: 8 },
  text: { flexShrink: 1 },
});
