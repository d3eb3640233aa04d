import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSlotSheet } from './ConfirmSlotSheet';
import { DateStrip } from './DateStrip';
import { DaySlotList } from './DaySlotList';
import { UnbookableDay } from './UnbookableDay';
import { useSlotPicker } from './useSlotPicker';
import { FailureBanner } from '../../components/FailureBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { StepIndicator } from '../../components/StepIndicator';
import { useRetryAction } from '../../components/useRetryAction';
import type { StackScreenProps } from '../../navigation/types';
import { Badge } from '../../ui/Badge';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton } from '../../ui/Skeleton';
import { sizes } from '../../ui/theme';

const SKELETON_ROW_COUNT = 7;

export function SlotPickerScreen({ navigation, route }: StackScreenProps<'SlotPicker'>) {
  const { t } = useTranslation();
  const picker = useSlotPicker(route.params);
  const { cachedTrip, query, isLive, days, selectedDay, selectedSlot, slotRefusal } = picker;
  const retryAction = useRetryAction(query);

  function renderBanner() {
    if (query.failure === 'offline') return <FailureBanner failure="offline" message={t('slotPicker.offline')} />;
    if (slotRefusal) return <FailureBanner failure={slotRefusal} />;
    if (query.failure && !isLive) return <FailureBanner failure={query.failure} tone="warning" action={retryAction} />;
    return null;
  }
  const banner = renderBanner();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('slotPicker.title')}
          subtitle={t('slotPicker.step', { terminal: cachedTrip.terminal.name })}
          onBack={navigation.goBack}
          trailing={
            // The badge keeps its space, so that the list does not move under a finger when it appears.
            <View aria-hidden={!isLive} style={!isLive && styles.invisible}>
              <Badge label={t('slotPicker.live')} tone="success" hasDot />
            </View>
          }
        />
      }
    >
      <StepIndicator currentStep={2} />
      {selectedDay ? (
        <>
          <DateStrip days={days} selectedDate={selectedDay.date} onSelect={picker.selectDate} />
          {banner && <View style={styles.banner}>{banner}</View>}
          <DaySlotList
            key={selectedDay.date}
            options={selectedDay.options}
            earliestReachableTime={picker.earliestReachableTime}
            timeZone={cachedTrip.terminal.timeZone}
            query={query}
            header={
              selectedDay.status !== 'bookable' && (
                <UnbookableDay
                  day={selectedDay}
                  days={days}
                  onSelectDate={picker.selectDate}
                  onRefresh={query.pullToRefresh}
                />
              )
            }
            onSelect={picker.selectSlot}
          />
        </>
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query}>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
              <Skeleton key={index} height={60} />
            ))}
          </QueryPlaceholder>
        </ScrollContent>
      )}
      {selectedSlot && (
        <ConfirmSlotSheet
          slot={selectedSlot}
          cachedTrip={cachedTrip}
          position={route.params.position}
          submission={picker.submission}
          onConfirm={() => picker.confirmSlot(selectedSlot)}
          onClose={() => picker.selectSlot(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  banner: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 8 },
});
