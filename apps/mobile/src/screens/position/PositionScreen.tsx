import { MAX_KM_REMAINING, MIN_KM_REMAINING, parseKmRemaining, type Position, type PositionMode } from '@arribo/core';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ArrivalEstimate } from './ArrivalEstimate';
import { FailureBanner } from '../../components/FailureBanner';
import { StepIndicator } from '../../components/StepIndicator';
import { useCachedTrip } from '../../hooks/useCachedTrip';
import type { StackScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { MapPinHouseIcon, RouteIcon } from '../../ui/icons';
import { RadioOption } from '../../ui/RadioOption';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { TextField } from '../../ui/TextField';
import { textVariants } from '../../ui/theme';

const POSITION_OPTIONS = [
  { mode: 'origin', icon: MapPinHouseIcon },
  { mode: 'en_route', icon: RouteIcon },
] as const;
const DISTANCE_PRESETS = [50, 100, 200, 400];
const KM_LIMITS = { min: MIN_KM_REMAINING, max: MAX_KM_REMAINING };

function parsePosition(positionMode: PositionMode, kmText: string): Position | null {
  if (positionMode === 'origin') return { positionMode, kmRemaining: null };
  const kmRemaining = parseKmRemaining(kmText);
  return kmRemaining === null ? null : { positionMode, kmRemaining };
}

export function PositionScreen({ navigation, route }: StackScreenProps<'Position'>) {
  const { t } = useTranslation();
  const { terminal } = useCachedTrip(route.params.tripId);
  const isOnline = useAppSelector(selectIsOnline);
  const { control, handleSubmit, setValue } = useForm<{ positionMode: PositionMode; kmText: string }>({
    defaultValues: { positionMode: 'origin', kmText: '' },
  });
  const positionMode = useWatch({ control, name: 'positionMode' });
  const {
    field: { ref, value: kmText, onChange: setKmText },
    fieldState: { error },
  } = useController({
    control,
    name: 'kmText',
    rules: {
      validate: (text, values) =>
        parsePosition(values.positionMode, text) !== null || t('position.kmInvalid', KM_LIMITS),
    },
  });
  const position = parsePosition(positionMode, kmText);

  const openSlotPicker = handleSubmit(() => {
    Keyboard.dismiss();
    if (position) navigation.navigate('SlotPicker', { ...route.params, position });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('position.title')} subtitle={t('position.step')} onBack={navigation.goBack} />}
      footer={<Button label={t('position.continue')} isDisabled={!isOnline} onPress={openSlotPicker} />}
    >
      <StepIndicator currentStep={1} />
      <ScrollContent>
        {!isOnline && <FailureBanner failure="offline" message={t('trip.offline')} />}
        {POSITION_OPTIONS.map(({ mode, icon }) => (
          <Card key={mode} variant={mode === positionMode ? 'selected' : 'outlined'}>
            <RadioOption
              icon={icon}
              title={t(`position.${mode}.title`)}
              description={t(`position.${mode}.description`)}
              isSelected={mode === positionMode}
              onSelect={() => setValue('positionMode', mode)}
            />
          </Card>
        ))}
        {positionMode === 'en_route' && (
          <>
            <TextField
              ref={ref}
              label={t('position.kmLabel')}
              hint={t('position.kmHint', KM_LIMITS)}
              unit="km"
              value={kmText}
              onChangeText={setKmText}
              error={error?.message}
              autoFocus={kmText === ''}
              inputMode="numeric"
              returnKeyType="done"
              style={textVariants.figure}
            />
            <Row wraps>
              {DISTANCE_PRESETS.map((distance) => (
                <Chip
                  key={distance}
                  label={`${distance} km`}
                  isSelected={position?.kmRemaining === distance}
                  onPress={() => {
                    setKmText(String(distance));
                    Keyboard.dismiss();
                  }}
                  style={styles.preset}
                />
              ))}
            </Row>
          </>
        )}
        {position && <ArrivalEstimate position={position} terminal={terminal} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1, paddingHorizontal: 6 } });
