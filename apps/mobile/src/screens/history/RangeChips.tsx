import type { HistoryRange } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from '../../ui/Chip';
import { CalendarIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface RangeChipsProps {
  range: HistoryRange;
  isDisabled: boolean;
  onSelect(range: HistoryRange): void;
  onCustomize(): void;
}

export function RangeChips({ range, isDisabled, onSelect, onCustomize }: RangeChipsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const customLabel =
    range.kind === 'custom'
      ? `${formatDate(range.from, 'dayAndMonth')} – ${formatDate(range.to, 'dayAndMonth')}`
      : t('history.customRange');

  return (
    <Row wraps gap={6}>
      {PRESET_DAY_COUNTS.map((dayCount) => (
        <Chip
          key={dayCount}
          label={t('history.presetRange', { dayCount })}
          isSelected={range.kind === 'preset' && range.dayCount === dayCount}
          isDisabled={isDisabled}
          onPress={() => onSelect({ kind: 'preset', dayCount })}
          style={styles.chip}
        />
      ))}
      <Chip
        icon={CalendarIcon}
        label={customLabel}
        isSelected={range.kind === 'custom'}
        isDisabled={isDisabled}
        onPress={onCustomize}
        style={styles.chip}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 6 } });
