import { useFailureText } from './useFailureText';
import type { QueryFailure } from '../hooks/useQuery';
import { Banner, type BannerProps } from '../ui/Banner';

interface FailureBannerProps extends Partial<Pick<BannerProps, 'tone' | 'message' | 'action'>> {
  failure: QueryFailure;
}

export function FailureBanner({ failure, tone, message, action }: FailureBannerProps) {
  const text = useFailureText(failure);
  const defaultTone = failure === 'offline' ? 'warning' : 'danger';
  return <Banner {...text} tone={tone ?? defaultTone} message={message ?? text.message} action={action} />;
}
