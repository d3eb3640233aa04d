import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureText } from './useFailureText';
import type { Query, QueryFailure } from '../hooks/useQuery';
import { EmptyState } from '../ui/EmptyState';
import { RotateCwIcon } from '../ui/icons';
import { SkeletonGroup } from '../ui/Skeleton';
import { useAnnouncement } from '../ui/useAnnouncement';

interface QueryPlaceholderProps {
  query: Query;
  /** Messages that are more specific than the defaults. */
  messages?: Partial<Record<QueryFailure, string>>;
  /** The skeletons to show while loading. */
  children: ReactNode;
}

/** Takes the place of data that `query` has not delivered: skeletons, or the reason for the failure. */
export function QueryPlaceholder({ query, messages, children }: QueryPlaceholderProps) {
  if (query.isLoading || !query.failure) return <SkeletonGroup>{children}</SkeletonGroup>;
  return <FailureState failure={query.failure} message={messages?.[query.failure]} onRetry={query.refetch} />;
}

function FailureState({ failure, message, onRetry }: { failure: QueryFailure; message?: string; onRetry(): void }) {
  const { t } = useTranslation();
  const text = useFailureText(failure);
  useAnnouncement(text.title);
  // Offline there is no button, since reconnecting retries.
  const action = failure === 'offline' ? undefined : { label: t('common.retry'), icon: RotateCwIcon, onPress: onRetry };
  return <EmptyState {...text} message={message ?? text.message} action={action} />;
}
