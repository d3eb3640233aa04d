import { getAssignedBooking } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl } from 'react-native';

import { CurrentSlot } from './CurrentSlot';
import { ReceiptLink } from './ReceiptLink';
import { TripActions } from './TripActions';
import { TripSummary } from './TripSummary';
import { useTrip } from './useTrip';
import { CacheBanner } from '../../components/CacheBanner';
import { FailureBanner } from '../../components/FailureBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { NavigationIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton } from '../../ui/Skeleton';
import { radii, useColors } from '../../ui/theme';
import { Toast } from '../../ui/Toast';

export function TripScreen({ navigation, route }: StackScreenProps<'Trip'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { systemLinks } = useServices();
  const { taxpayerId, toast, conflict } = route.params;
  const { cachedTrip, query } = useTrip({ navigation, route });

  if (!cachedTrip) {
    return (
      <Screen header={<ScreenHeader title={t('trip.title')} onBack={navigation.goBack} />}>
        <ScrollContent>
          <QueryPlaceholder query={query}>
            <Skeleton height={220} borderRadius={radii.slotCard} />
            <Skeleton height={66} />
            <Skeleton height={244} />
          </QueryPlaceholder>
        </ScrollContent>
      </Screen>
    );
  }

  const { trip, terminal, currentBooking, cachedAt } = cachedTrip;
  const isOpen = trip.isOpen && conflict !== 'trip_closed';

  function openDirections() {
    systemLinks.openDirections(terminal).catch(() => navigation.setParams({ toast: 'noMapsApp' }));
  }

  const header = (
    <ScreenHeader
      title={t('trip.title')}
      subtitle={`CTG ${trip.ctg}`}
      onBack={navigation.goBack}
      trailing={
        <>
          {query.isLoading && <ActivityIndicator aria-label={t('common.updating')} color={colors.textSecondary} />}
          <IconButton icon={NavigationIcon} label={t('trip.directions')} onPress={openDirections} />
        </>
      }
    />
  );

  const footer = isOpen && (
    <TripActions
      assignedBooking={getAssignedBooking(cachedTrip)}
      isDisabled={query.failure === 'offline'}
      onChooseSlot={() => navigation.navigate('Position', { tripId: trip.id, taxpayerId })}
      onCancel={(booking) => navigation.navigate('Cancel', { booking, taxpayerId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent
        refreshControl={<RefreshControl refreshing={query.isRefreshing} onRefresh={query.pullToRefresh} />}
      >
        {conflict === 'booking_changed' && isOpen && (
          <FailureBanner
            failure={conflict}
            tone="warning"
            action={{ label: t('common.dismiss'), onPress: () => navigation.setParams({ conflict: undefined }) }}
          />
        )}
        <CacheBanner
          query={query}
          cachedAt={cachedAt}
          timeZone={terminal.timeZone}
          offlineMessage={isOpen ? t('trip.offline') : undefined}
        />
        <CurrentSlot currentBooking={currentBooking} terminal={terminal} isTripOpen={isOpen} />
        {currentBooking && (
          <ReceiptLink
            booking={currentBooking}
            onPress={() => navigation.navigate('Receipt', { booking: currentBooking, taxpayerId })}
          />
        )}
        <TripSummary trip={trip} />
      </ScrollContent>
      {toast && (
        <Toast
          message={t(`trip.toast.${toast}`)}
          tone={toast === 'noMapsApp' ? 'warning' : 'success'}
          onExpire={() => navigation.setParams({ toast: undefined })}
        />
      )}
    </Screen>
  );
}
