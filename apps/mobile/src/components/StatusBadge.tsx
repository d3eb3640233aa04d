import type { BookingStatus } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/theme';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  assigned: 'success',
  cancelled: 'danger',
  replaced: 'neutral',
  completed: 'info',
};

export function StatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} hasDot />;
}
