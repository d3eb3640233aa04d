import { formatPlate, formatSlotTimes, getSlotPhase } from '@arribo/core';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { BackNavigationGuard } from './BackNavigationGuard';
import { NoteField, type CancelFormValues } from './NoteField';
import { FailureBanner } from '../../components/FailureBanner';
import { SubmitSection } from '../../components/SubmitSection';
import { capitalize, useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTripSubmission } from '../../hooks/useTripSubmission';
import type { StackScreenProps } from '../../navigation/types';
import { cancelBooking } from '../../store/bookingThunks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import {
  CalendarXIcon,
  CloudRainIcon,
  InfoIcon,
  MessageSquareTextIcon,
  PackageXIcon,
  WrenchIcon,
} from '../../ui/icons';
import { RadioOption } from '../../ui/RadioOption';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent, type ScrollContentRef } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';

const REASON_OPTIONS = [
  { value: 'mechanical_failure', icon: WrenchIcon },
  { value: 'weather', icon: CloudRainIcon },
  { value: 'load_not_ready', icon: PackageXIcon },
  { value: 'wrong_booking', icon: CalendarXIcon },
  { value: 'other', icon: MessageSquareTextIcon },
] as const;

export function CancelScreen({ navigation, route }: StackScreenProps<'Cancel'>) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const scrollRef = useRef<ScrollContentRef>(null);
  const now = useNow();
  const { booking, taxpayerId } = route.params;
  const { tripId, slot } = booking;
  const submission = useTripSubmission({ tripId, taxpayerId, successToast: 'cancelled' });
  const { control, handleSubmit, setValue } = useForm<CancelFormValues>({ defaultValues: { reason: null, note: '' } });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });
  const requiresNote = reason === 'other';
  const hint = getSlotPhase(slot, now) === 'upcoming' ? 'hint' : 'lateHint';
  const day = capitalize(formatRelativeDate(slot.date, booking.timeZone));

  const submitCancellation = handleSubmit(async () => {
    if (!reason) return;
    Keyboard.dismiss();
    await submission.submitChange(cancelBooking(booking.id, { taxpayerId, reason, note: requiresNote ? note : null }));
  });
  const changeSlotAction = {
    label: t('trip.change'),
    onPress: () => navigation.replace('Position', { tripId, taxpayerId }),
  };
  const isRefusedByCutoff = submission.errorCode === 'cancellation_cutoff';

  const footer = isRefusedByCutoff ? (
    <>
      <FailureBanner failure="cancellation_cutoff" />
      <Button {...changeSlotAction} />
    </>
  ) : (
    <SubmitSection
      label={t('cancel.submit')}
      submission={submission}
      isDisabled={!reason}
      onSubmit={submitCancellation}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('cancel.title')}
          subtitle={`${day}, ${formatSlotTimes(slot)} · ${formatPlate(booking.plate)}`}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <ScrollContent ref={scrollRef}>
        <Text role="heading" variant="label">
          {t('cancel.question')}
        </Text>
        <Card>
          {REASON_OPTIONS.map(({ value, icon }) => (
            <RadioOption
              key={value}
              icon={icon}
              title={t(`cancel.reasons.${value}`)}
              isSelected={value === reason}
              onSelect={() => setValue('reason', value)}
            />
          ))}
        </Card>
        {requiresNote && (
          <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
            <NoteField control={control} />
          </View>
        )}
        {!isRefusedByCutoff && (
          <Banner
            tone={hint === 'hint' ? 'neutral' : 'warning'}
            icon={InfoIcon}
            title={t(`cancel.${hint}.title`)}
            message={t(`cancel.${hint}.message`)}
            action={changeSlotAction}
          />
        )}
      </ScrollContent>
      <BackNavigationGuard
        hasUnsentNote={requiresNote && note.trim() !== '' && !isRefusedByCutoff}
        isSubmitting={submission.isPending}
      />
    </Screen>
  );
}
