import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import type * as ViewerHtml from './viewerHtml';
import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { FileXIcon, RotateCwIcon } from '../../ui/icons';
import { createThemedStyles, radii, useColors } from '../../ui/theme';

function loadViewerModule(): typeof ViewerHtml {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps 1.8 MB of pdf.js out of start-up
  return require('./viewerHtml');
}

export function PdfPreview({ pdfBase64, isDimmed }: { pdfBase64: string; isDimmed: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { HtmlView } = useServices();
  const html = useMemo(() => loadViewerModule().buildViewerHtml(pdfBase64), [pdfBase64]);
  const [status, setStatus] = useState<'rendering' | 'rendered' | 'failed'>('rendering');

  if (status === 'failed') {
    return (
      <ScrollView>
        <EmptyState
          icon={FileXIcon}
          title={t('receipt.previewFailed.title')}
          message={t('receipt.previewFailed.message')}
          action={{ label: t('common.retry'), icon: RotateCwIcon, onPress: () => setStatus('rendering') }}
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.frame}>
      <View style={[styles.page, isDimmed && styles.dimmed]}>
        <HtmlView
          html={html}
          onMessage={(message) => setStatus(message === 'rendered' ? 'rendered' : 'failed')}
          onError={() => setStatus('failed')}
        />
      </View>
      {status === 'rendering' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.link} style={styles.spinner} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  page: { flex: 1 },
  dimmed: { opacity: 0.25 },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceMuted },
}));
