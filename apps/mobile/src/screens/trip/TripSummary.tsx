import type { Trip } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../components/DetailRow';
import { PlateBadge } from '../../components/PlateBadge';
import { Card } from '../../ui/Card';
import { BuildingIcon, TruckIcon, UserIcon, WarehouseIcon, WheatIcon } from '../../ui/icons';

export function TripSummary({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow icon={WarehouseIcon} label={t('trip.terminal')} value={trip.terminalName} />
      <DetailRow icon={WheatIcon} label={t('trip.product')} value={trip.product} />
      <DetailRow icon={BuildingIcon} label={t('trip.carrier')} value={trip.carrierName} />
      <DetailRow icon={UserIcon} label={t('trip.driver')} value={trip.driverName} />
      <DetailRow icon={TruckIcon} label={t('trip.plate')}>
        <PlateBadge plate={trip.plate} />
      </DetailRow>
    </Card>
  );
}
