import { formatTaxpayerId } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationCard } from '../../components/NotificationCard';
import { EmptyState } from '../../ui/EmptyState';
import { BellPlusIcon } from '../../ui/icons';

interface NoSubscriptionsProps {
  /** A taxpayer number that one tap follows. */
  suggestion: string | undefined;
  onFollow(taxpayerId: string): void;
  onAdd(): void;
}

export function NoSubscriptions({ suggestion, onFollow, onAdd }: NoSubscriptionsProps) {
  const { t } = useTranslation();
  const action = suggestion
    ? {
        label: t('alerts.follow.suggestion', { taxpayerId: formatTaxpayerId(suggestion) }),
        onPress: () => onFollow(suggestion),
      }
    : { label: t('alerts.follow.open'), onPress: onAdd };

  return (
    <EmptyState
      icon={BellPlusIcon}
      title={t('alerts.follow.title')}
      message={t('alerts.follow.message')}
      action={action}
    >
      <View aria-hidden style={styles.example}>
        <NotificationCard title="Arribo" body={t('alerts.follow.example')} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ example: { alignSelf: 'stretch', marginTop: 14, marginBottom: 4 } });
