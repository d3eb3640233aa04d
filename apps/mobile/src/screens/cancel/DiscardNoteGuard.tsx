import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

// The header button and Android's back button dispatch GO_BACK; the iOS back gesture dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back discards a typed note. */
export function DiscardNoteGuard({ hasUnsentNote }: { hasUnsentNote: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentNote, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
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
