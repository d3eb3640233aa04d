import {
  countDays,
  MAX_HISTORY_DAYS,
  resolveRange,
  type DateRange,
  type HistoryRange,
  type LocalDate,
} from '@arribo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RangeCalendar } from './RangeCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useFieldFrameStyles } from '../../ui/TextField';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';

const BOUNDS = ['from', 'to'] as const;

interface RangeSheetProps {
  initialRange: HistoryRange;
  onSubmit(range: HistoryRange): void;
  onClose(): void;
}

export function RangeSheet({ initialRange, onSubmit, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const frameStyles = useFieldFrameStyles();
  const now = useNow();
  const [range, setRange] = useState(() => resolveRange(initialRange, now));
  const [activeBound, setActiveBound] = useState<keyof DateRange>('from');
  const [visibleDate, setVisibleDate] = useState(range.to);
  const dayCount = countDays(range.from, range.to);
  const error =
    dayCount > MAX_HISTORY_DAYS ? t('history.rangeSheet.tooLong', { dayCount, max: MAX_HISTORY_DAYS }) : undefined;
  useAnnouncement(error);

  // A day before the start becomes the start, so the range can never be reversed.
  function selectDate(date: LocalDate) {
    if (activeBound === 'to' && date >= range.from) {
      setRange({ from: range.from, to: date });
    } else {
      setRange({ from: date, to: date > range.to ? date : range.to });
      setActiveBound('to');
    }
  }

  function activateBound(bound: keyof DateRange) {
    setActiveBound(bound);
    setVisibleDate(range[bound]);
  }

  function submitRange() {
    onClose();
    onSubmit({ kind: 'custom', ...range });
  }

  return (
    <BottomSheet title={t('history.rangeSheet.title')} onClose={onClose}>
      <Row gap={12}>
        {BOUNDS.map((bound) => (
          <Touchable
            key={bound}
            aria-selected={bound === activeBound}
            onPress={() => activateBound(bound)}
            style={styles.bound}
          >
            <Text variant="captionStrong">{t(`history.rangeSheet.${bound}`)}</Text>
            <View style={[frameStyles.frame, styles.boundFrame, bound === activeBound && frameStyles.focused]}>
              <Text>{formatDate(range[bound], 'withYear')}</Text>
            </View>
          </Touchable>
        ))}
      </Row>
      <RangeCalendar range={range} visibleDate={visibleDate} onChangeMonth={setVisibleDate} onSelectDate={selectDate} />
      <Text variant="caption" color={error ? 'link' : 'textSecondary'}>
        {error ?? t('history.rangeSheet.length', { count: dayCount, max: MAX_HISTORY_DAYS })}
      </Text>
      <Button label={t('history.submit')} isDisabled={error !== undefined} onPress={submitRange} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ bound: { flex: 1, gap: 6 }, boundFrame: { justifyContent: 'center' } });
