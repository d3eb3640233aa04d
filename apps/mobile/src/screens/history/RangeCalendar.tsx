import { addLocalMonths, listMonthWeeks, type DateRange, type LocalDate } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { capitalize, useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COMPACT_FONT_SCALE, createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const DAY_HEIGHT = 44;
// On a short screen, shorter rows keep the sheet's button in view.
const SHORT_SCREEN_HEIGHT = 700;
const SHORT_DAY_HEIGHT = 34;

interface RangeCalendarProps {
  range: DateRange;
  /** Any day of the month to show. */
  visibleDate: LocalDate;
  onChangeMonth(visibleDate: LocalDate): void;
  onSelectDate(date: LocalDate): void;
}

export function RangeCalendar({ range, visibleDate, onChangeMonth, onSelectDate }: RangeCalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const dayHeight = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? SHORT_DAY_HEIGHT : DAY_HEIGHT;
  const weeks = listMonthWeeks(visibleDate);

  function renderDay({ date, isInMonth }: { date: LocalDate; isInMonth: boolean }) {
    const unselectedColor = isInMonth ? 'textPrimary' : 'textSecondary';
    const isInRange = date >= range.from && date <= range.to;
    const isFirst = date === range.from;
    const isLast = date === range.to;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, 'withYear')}
        aria-selected={isInRange}
        hitSlop={{ top: 3, bottom: 3 }}
        onPress={() => onSelectDate(date)}
        style={[
          styles.day,
          { height: dayHeight },
          isInRange && styles.dayInRange,
          isFirst && styles.firstDay,
          isLast && styles.lastDay,
        ]}
      >
        <Text
          variant={isInMonth ? 'bodyStrong' : 'body'}
          color={isFirst || isLast ? 'background' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(date, 'dayOfMonth')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row isSpread>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('history.rangeSheet.previousMonth')}
          onPress={() => onChangeMonth(addLocalMonths(visibleDate, -1))}
        />
        <Text role="heading" variant="label">
          {capitalize(formatDate(visibleDate, 'monthAndYear'))}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('history.rangeSheet.nextMonth')}
          onPress={() => onChangeMonth(addLocalMonths(visibleDate, 1))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weeks[0]?.map(({ date }) => (
          <Text key={date} variant="caption" color="textSecondary" style={styles.weekday}>
            {formatDate(date, 'weekdayInitial').toUpperCase()}
          </Text>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { gap: 4 },
  weekday: { flex: 1, paddingVertical: 4, textAlign: 'center' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dayInRange: { backgroundColor: colors.surfaceMuted },
  firstDay: {
    borderTopLeftRadius: DAY_HEIGHT / 2,
    borderBottomLeftRadius: DAY_HEIGHT / 2,
    backgroundColor: colors.textPrimary,
  },
  lastDay: {
    borderTopRightRadius: DAY_HEIGHT / 2,
    borderBottomRightRadius: DAY_HEIGHT / 2,
    backgroundColor: colors.textPrimary,
  },
}));
