import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { RotateCwIcon, TriangleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  // A crash during start-up would otherwise stay behind the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen header={<ScreenHeader title="Arribo" />}>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlertIcon}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: RotateCwIcon, onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Screen>
  );
}
