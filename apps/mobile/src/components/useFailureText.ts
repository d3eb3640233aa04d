import { useTranslation } from 'react-i18next';

import type { QueryFailure } from '../hooks/useQuery';
import { en } from '../i18n/en';
import {
  CircleAlertIcon,
  CloudOffIcon,
  HourglassIcon,
  LockIcon,
  ServerCrashIcon,
  TimerIcon,
  WifiOffIcon,
  type LucideIcon,
} from '../ui/icons';

type MessageKey = keyof typeof en.errors;

const FAILURE_ICONS: Partial<Record<MessageKey, LucideIcon>> = {
  offline: WifiOffIcon,
  timeout: TimerIcon,
  network_error: CloudOffIcon,
  server_error: ServerCrashIcon,
  rate_limited: HourglassIcon,
  trip_closed: LockIcon,
};

function isMessageKey(failure: string): failure is MessageKey {
  return failure in en.errors;
}

/** Returns the icon and sentences for `failure`. A code with no message of its own reads as a server error. */
export function useFailureText(failure: QueryFailure) {
  const { t } = useTranslation();
  const key = isMessageKey(failure) ? failure : 'server_error';
  return {
    icon: FAILURE_ICONS[key] ?? CircleAlertIcon,
    title: t(`errors.${key}.title`),
    message: t(`errors.${key}.message`),
  };
}
