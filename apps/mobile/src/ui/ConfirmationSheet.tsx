import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called whichever way the user answers. */
  onClose(): void;
}

/** Asks before an action that discards something. */
export function ConfirmationSheet({ title, message, confirmLabel, onConfirm, onClose }: ConfirmationSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button variant="plain" label={t('common.back')} onPress={onClose} />
    </BottomSheet>
  );
}
