import { isOutcomeUnknown } from '@arribo/core';
import { useTranslation } from 'react-i18next';

import { FailureBanner } from './FailureBanner';
import type { SubmissionState } from '../hooks/useSubmission';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { Button } from '../ui/Button';

interface SubmitSectionProps {
  label: string;
  submission: SubmissionState;
  isDisabled?: boolean;
  onSubmit(): void;
}

/** The button that assigns or cancels a slot, below the reason why it is disabled or has failed. */
export function SubmitSection({ label, submission, isDisabled = false, onSubmit }: SubmitSectionProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { isPending, errorCode } = submission;
  const isRetry = errorCode !== null && isOutcomeUnknown(errorCode);
  const retryMessage = isRetry ? t('unknownOutcome') : undefined;

  return (
    <>
      {!isOnline && <FailureBanner failure="offline" message={retryMessage ?? t('trip.offline')} />}
      {isOnline && errorCode && <FailureBanner failure={errorCode} message={retryMessage} />}
      <Button
        label={isRetry ? t('common.retry') : label}
        isLoading={isPending}
        isDisabled={isDisabled || !isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
