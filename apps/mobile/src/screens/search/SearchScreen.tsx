import type { TripReference } from '@arribo/core';
import { useEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AssignedTripList } from './AssignedTripList';
import { IdentifierField } from './IdentifierField';
import { Introduction } from './Introduction';
import { NextSlotCard } from './NextSlotCard';
import { RecentSearches } from './RecentSearches';
import { SearchFailureBanner } from './SearchFailureBanner';
import { useAssignedTrips } from './useAssignedTrips';
import { useSearchForm } from './useSearchForm';
import { FailureBanner } from '../../components/FailureBanner';
import { Logo } from '../../components/Logo';
import { TaxpayerIdField } from '../../components/TaxpayerIdField';
import type { TabScreenProps } from '../../navigation/types';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectHasCachedData } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { SearchIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent, type ScrollContentRef } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';

const ID_TYPES = ['ctg', 'plate'] as const;

export function SearchScreen({ navigation }: TabScreenProps<'Search'>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasCachedData = useAppSelector(selectHasCachedData);
  const { nextTrip, otherTrips } = useAssignedTrips();
  const scrollRef = useRef<ScrollContentRef>(null);

  function openTrip(reference: TripReference) {
    // The user may have moved on during a slow lookup.
    if (navigation.isFocused()) navigation.navigate('Trip', reference);
  }

  const { form, idType, errorCode, isPending, selectIdType, submitSearch, repeatSearch, clearSearches } =
    useSearchForm(openTrip);

  useEffect(() => {
    if (errorCode) scrollRef.current?.scrollTo({ y: 0 });
  }, [errorCode]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('search.title')}
          subtitle={t('search.subtitle')}
          trailing={<Logo size={44} shape="circle" />}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        {!isOnline && <FailureBanner failure="offline" message={t('search.offline')} />}
        {errorCode && <SearchFailureBanner errorCode={errorCode} isOnline={isOnline} onRetry={submitSearch} />}
        {nextTrip && <NextSlotCard trip={nextTrip} onOpen={openTrip} />}
        <FormProvider {...form}>
          <TaxpayerIdField returnKeyType="next" onSubmitEditing={() => form.setFocus(idType)} />
          <SegmentedControl
            options={ID_TYPES.map((value) => ({ value, label: t(`search.${value}.option`) }))}
            value={idType}
            onChange={selectIdType}
          />
          <IdentifierField key={idType} idType={idType} onSubmit={submitSearch} />
        </FormProvider>
        <Button label={t('search.submit')} icon={SearchIcon} isLoading={isPending} onPress={submitSearch} />
        {hasCachedData ? <RecentSearches onRepeat={repeatSearch} onClear={clearSearches} /> : <Introduction />}
        {otherTrips.length > 0 && <AssignedTripList trips={otherTrips} onOpen={openTrip} />}
      </ScrollContent>
    </Screen>
  );
}
