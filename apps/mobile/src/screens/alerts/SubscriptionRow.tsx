import { formatTaxpayerId } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import type { AlertSubscription } from '../../store/alertsSlice';
import { IconButton } from '../../ui/IconButton';
import { BellOffIcon, BellRingIcon, CloudOffIcon, TrashIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { Switch } from '../../ui/Switch';
import { useScaledWindowWidth } from '../../ui/useScaledWindowWidth';

const MIN_WIDTH_FOR_ICON = 360;

function getAppearance({ enabled, syncState, failure }: AlertSubscription) {
  if (!enabled) return { state: failure ?? 'off', icon: BellOffIcon } as const;
  if (syncState === 'pending') return { state: 'pending', icon: CloudOffIcon } as const;
  return { state: 'on', icon: BellRingIcon } as const;
}

interface SubscriptionRowProps {
  subscription: AlertSubscription;
  onSwitch(enabled: boolean): void;
  onRemove(): void;
}

export function SubscriptionRow({ subscription, onSwitch, onRemove }: SubscriptionRowProps) {
  const { t } = useTranslation();
  const hasRoomForIcon = useScaledWindowWidth() >= MIN_WIDTH_FOR_ICON;
  const taxpayerId = formatTaxpayerId(subscription.taxpayerId);
  const { state, icon } = getAppearance(subscription);

  return (
    <ListItem
      icon={hasRoomForIcon ? icon : undefined}
      title={taxpayerId}
      hasSingleLineTitle
      description={t(`alerts.state.${state}`)}
      isHighlighted={subscription.enabled}
    >
      <Switch label={t('alerts.switchLabel', { taxpayerId })} value={subscription.enabled} onChange={onSwitch} />
      <IconButton variant="plain" icon={TrashIcon} label={t('alerts.remove.open', { taxpayerId })} onPress={onRemove} />
    </ListItem>
  );
}
