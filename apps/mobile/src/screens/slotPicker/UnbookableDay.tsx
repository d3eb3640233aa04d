import { formatSlotTimes, type LocalDate, type SlotDay } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { EmptyState } from '../../ui/EmptyState';
import { CalendarOffIcon, CalendarXIcon, RotateCwIcon } from '../../ui/icons';

interface UnbookableDayProps {
  day: SlotDay;
  days: SlotDay[];
  onSelectDate(date: LocalDate): void;
  onRefresh(): void;
}

/** Says why `day` has nothing to book, and offers the first day that has. */
export function UnbookableDay({ day, days, onSelectDate, onRefresh }: UnbookableDayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const firstDay = days.find(({ status }) => status === 'bookable');
  const firstOption = firstDay?.options.find(({ availability }) => availability === 'bookable');

  if (!firstDay || !firstOption) {
    return (
      <EmptyState
        icon={CalendarXIcon}
        title={t('slotPicker.emptyWeek.title')}
        message={t('slotPicker.emptyWeek.message')}
        action={{ label: t('slotPicker.emptyWeek.refresh'), icon: RotateCwIcon, onPress: onRefresh }}
      />
    );
  }

  const dayName = formatDate(firstDay.date);
  return (
    <EmptyState
      icon={day.status === 'closed' ? CalendarOffIcon : CalendarXIcon}
      title={t(`slotPicker.dayStatus.${day.status}`)}
      message={t('slotPicker.firstAvailableDay', { day: dayName, times: formatSlotTimes(firstOption.slot) })}
      action={{ label: t('slotPicker.goToDay', { day: dayName }), onPress: () => onSelectDate(firstDay.date) }}
    />
  );
}
