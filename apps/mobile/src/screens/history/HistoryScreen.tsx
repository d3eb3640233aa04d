import { formatTaxpayerId } from '@arribo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TaxpayerHistory } from './TaxpayerHistory';
import { TaxpayerIdSheet } from '../../components/TaxpayerIdSheet';
import type { TabScreenProps } from '../../navigation/types';
import { historyTaxpayerChanged, selectHistoryTaxpayerId } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectKnownTaxpayerIds } from '../../store/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon, HistoryIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const taxpayerId = useAppSelector(selectHistoryTaxpayerId);
  const knownTaxpayerIds = useAppSelector(selectKnownTaxpayerIds);
  const [isChoosingTaxpayerId, setIsChoosingTaxpayerId] = useState(false);

  const header = (
    <ScreenHeader title={t('history.title')}>
      {taxpayerId !== null && (
        <Touchable
          aria-label={t('history.changeTaxpayerId', { taxpayerId: formatTaxpayerId(taxpayerId) })}
          hitSlop={{ top: 30, bottom: 12, right: 24 }}
          onPress={() => setIsChoosingTaxpayerId(true)}
          style={styles.taxpayerIdButton}
        >
          <Text color="textSecondary">{formatTaxpayerId(taxpayerId)}</Text>
          <Icon icon={ChevronDownIcon} size={18} color="textSecondary" />
        </Touchable>
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {taxpayerId ? (
        <TaxpayerHistory
          key={taxpayerId}
          taxpayerId={taxpayerId}
          onOpenBooking={(booking) => navigation.navigate('Receipt', { booking, taxpayerId })}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={HistoryIcon}
            title={t('history.noTaxpayerId.title')}
            message={t('history.noTaxpayerId.message')}
            action={{ label: t('history.noTaxpayerId.action'), onPress: () => setIsChoosingTaxpayerId(true) }}
          />
        </ScrollContent>
      )}
      {isChoosingTaxpayerId && (
        <TaxpayerIdSheet
          title={t('history.taxpayerIdSheetTitle')}
          submitLabel={t('history.submit')}
          suggestions={knownTaxpayerIds.filter((knownId) => knownId !== taxpayerId)}
          onSubmit={(chosenId) => dispatch(historyTaxpayerChanged(chosenId))}
          onClose={() => setIsChoosingTaxpayerId(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  taxpayerIdButton: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 4 },
});
