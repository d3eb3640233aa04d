import { formatTaxpayerId } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { AlertSubscription } from '../../store/alertsSlice';
import { IconButton } from '../../ui/IconButton';
import { BellOffIcon, BellRingIcon, CloudOffIcon, TrashIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { Switch } from '../../ui/Switch';

// Below this width, in units of the font scale, the icon would push the number onto two lines.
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
  const { width, fontScale } = useWindowDimensions();
  const taxpayerId = formatTaxpayerId(subscription.taxpayerId);
  const { state, icon } = getAppearance(subscription);

  return (
    <ListItem
      icon={width / fontScale >= MIN_WIDTH_FOR_ICON ? icon : undefined}
      title={taxpayerId}
      description={t(`alerts.state.${state}`)}
      isHighlighted={subscription.enabled}
    >
      <Switch label={t('alerts.switchLabel', { taxpayerId })} value={subscription.enabled} onChange={onSwitch} />
      <IconButton variant="plain" icon={TrashIcon} label={t('alerts.remove.open', { taxpayerId })} onPress={onRemove} />
    </ListItem>
  );
}
