import { formatTaxpayerId } from '@arribo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoSubscriptions } from './NoSubscriptions';
import { SubscriptionBanners } from './SubscriptionBanners';
import { SubscriptionRow } from './SubscriptionRow';
import { TaxpayerIdSheet } from '../../components/TaxpayerIdSheet';
import type { TabScreenProps } from '../../navigation/types';
import { selectSubscriptions, type AlertSubscription } from '../../store/alertsSlice';
import { disableAlerts, enableAlerts, removeSubscription } from '../../store/alertThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectKnownTaxpayerIds } from '../../store/selectors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Footnote } from '../../ui/Footnote';
import { IconButton } from '../../ui/IconButton';
import { InfoIcon, PlusIcon, ShieldCheckIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionHeading } from '../../ui/SectionHeading';
import { MIN_DESIGN_WIDTH, useScaledWindowWidth } from '../../ui/useScaledWindowWidth';

export function AlertsScreen({ navigation, route }: TabScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subscriptions = useAppSelector(selectSubscriptions);
  const isNarrow = useScaledWindowWidth() < MIN_DESIGN_WIDTH;
  const [isAdding, setIsAdding] = useState(false);
  const [subscriptionToRemove, setSubscriptionToRemove] = useState<AlertSubscription | null>(null);
  const isFollowed = (taxpayerId: string) =>
    subscriptions.some((subscription) => subscription.taxpayerId === taxpayerId);
  const suggestions = useAppSelector(selectKnownTaxpayerIds).filter((taxpayerId) => !isFollowed(taxpayerId));
  const followTaxpayerId = (taxpayerId: string) => dispatch(enableAlerts(taxpayerId));
  const openAddSheet = () => setIsAdding(true);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('alerts.title')}
          subtitle={t('alerts.subtitle')}
          trailing={
            isNarrow ? (
              <IconButton icon={PlusIcon} label={t('alerts.add')} onPress={openAddSheet} />
            ) : (
              <Button icon={PlusIcon} label={t('alerts.add')} onPress={openAddSheet} style={styles.addButton} />
            )
          }
        />
      }
    >
      <ScrollContent>
        {route.params?.wasOpenedForRemovedTaxpayerId && (
          <Banner
            tone="info"
            icon={InfoIcon}
            title={t('alerts.removedTaxpayerId.title')}
            message={t('alerts.removedTaxpayerId.message')}
            action={{
              label: t('common.dismiss'),
              onPress: () => navigation.setParams({ wasOpenedForRemovedTaxpayerId: false }),
            }}
          />
        )}
        <SubscriptionBanners subscriptions={subscriptions} />
        {subscriptions.length === 0 ? (
          <NoSubscriptions suggestion={suggestions[0]} onFollow={followTaxpayerId} onAdd={openAddSheet} />
        ) : (
          <>
            <SectionHeading title={t('alerts.following')} />
            <Card>
              {subscriptions.map((subscription) => (
                <SubscriptionRow
                  key={subscription.id}
                  subscription={subscription}
                  onSwitch={(enabled) =>
                    enabled ? followTaxpayerId(subscription.taxpayerId) : dispatch(disableAlerts(subscription))
                  }
                  onRemove={() => setSubscriptionToRemove(subscription)}
                />
              ))}
            </Card>
          </>
        )}
        <Footnote icon={ShieldCheckIcon} text={t('alerts.privacy')} />
      </ScrollContent>
      {isAdding && (
        <TaxpayerIdSheet
          title={t('alerts.follow.title')}
          submitLabel={t('alerts.follow.submit')}
          suggestions={suggestions}
          validate={(taxpayerId) => (isFollowed(taxpayerId) ? t('alerts.follow.duplicate') : undefined)}
          onSubmit={followTaxpayerId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {subscriptionToRemove && (
        <ConfirmationSheet
          title={t('alerts.remove.title')}
          message={t('alerts.remove.message', { taxpayerId: formatTaxpayerId(subscriptionToRemove.taxpayerId) })}
          confirmLabel={t('alerts.remove.confirm')}
          onConfirm={() => dispatch(removeSubscription(subscriptionToRemove))}
          onClose={() => setSubscriptionToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { minHeight: 48, paddingLeft: 14, paddingRight: 18 } });
