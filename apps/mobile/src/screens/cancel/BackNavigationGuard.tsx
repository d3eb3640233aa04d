import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

// The header button and Android's back button dispatch GO_BACK; the iOS back gesture dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface BackNavigationGuardProps {
  hasUnsentNote: boolean;
  isSubmitting: boolean;
}

/** Asks before going back discards a typed note, and ignores going back until a pending request has its answer. */
export function BackNavigationGuard({ hasUnsentNote, isSubmitting }: BackNavigationGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentNote || isSubmitting, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (!isSubmitting) setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('cancel.discard.title')}
      message={t('cancel.discard.message')}
      confirmLabel={t('cancel.discard.confirm')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
