import { formatPlate, type TripQuery } from '@arribo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ID_TYPE_ICONS } from './IdentifierField';
import { useAppSelector } from '../../store/hooks';
import { selectRecentSearches } from '../../store/tripsSlice';
import { Chip } from '../../ui/Chip';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Row } from '../../ui/Row';
import { SectionHeading } from '../../ui/SectionHeading';
import { TextButton } from '../../ui/TextButton';

interface RecentSearchesProps {
  onRepeat(query: TripQuery): void;
  onClear(): void;
}

export function RecentSearches({ onRepeat, onClear }: RecentSearchesProps) {
  const { t } = useTranslation();
  const searches = useAppSelector(selectRecentSearches);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View>
      <Row isSpread style={styles.heading}>
        <SectionHeading title={searches.length > 0 ? t('search.recent') : t('search.savedData')} />
        <TextButton label={t('search.clear.open')} onPress={() => setIsConfirming(true)} />
      </Row>
      <Row wraps>
        {searches.map(({ id, taxpayerId, idType, idValue }) => (
          <Chip
            key={id}
            icon={ID_TYPE_ICONS[idType]}
            label={idType === 'plate' ? formatPlate(idValue) : idValue}
            onPress={() => onRepeat({ taxpayerId, idType, idValue })}
          />
        ))}
      </Row>
      {isConfirming && (
        <ConfirmationSheet
          title={t('search.clear.title')}
          message={t('search.clear.message')}
          confirmLabel={t('search.clear.confirm')}
          onConfirm={onClear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: -10, paddingVertical: 14 } });
