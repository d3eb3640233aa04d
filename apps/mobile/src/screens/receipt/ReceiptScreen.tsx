import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PdfPreview } from './PdfPreview';
import { ReceiptBanner } from './ReceiptBanner';
import { useReceipt } from './useReceipt';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import type { StackScreenProps } from '../../navigation/types';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Footnote } from '../../ui/Footnote';
import { IconButton } from '../../ui/IconButton';
import { CircleCheckIcon, RotateCwIcon, ShareIcon, TruckIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton } from '../../ui/Skeleton';
import { sizes } from '../../ui/theme';
import { MIN_DESIGN_WIDTH, useScaledWindowWidth } from '../../ui/useScaledWindowWidth';

export function ReceiptScreen({ navigation, route }: StackScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const receipt = useReceipt(route.params);
  const { booking, pdf, query, canShare } = receipt;
  const TripButton = useScaledWindowWidth() < MIN_DESIGN_WIDTH ? IconButton : Chip;

  function openTrip() {
    navigation.navigate('Trip', { tripId: booking.tripId, taxpayerId: route.params.taxpayerId }, { pop: true });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('receipt.title')}
          subtitle={t('receipt.number', { receiptNumber: booking.receiptNumber })}
          onBack={navigation.goBack}
          trailing={<TripButton icon={TruckIcon} label={t('trip.title')} onPress={openTrip} />}
        />
      }
      footer={
        <Button icon={ShareIcon} label={t('receipt.share')} isDisabled={!canShare} onPress={receipt.shareReceipt} />
      }
    >
      {pdf ? (
        <View style={styles.content}>
          <ReceiptBanner receipt={receipt} />
          <PdfPreview key={pdf.downloadedAt} pdfBase64={pdf.base64} isDimmed={receipt.isOutdated} />
          {query.isLoading && <Footnote icon={RotateCwIcon} tone="warning" text={t('receipt.checking')} />}
          {canShare && !query.isLoading && !query.failure && (
            <Footnote icon={CircleCheckIcon} text={t('receipt.saved')} />
          )}
        </View>
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} messages={{ offline: t('receipt.notSaved'), timeout: t('receipt.timeout') }}>
            <Skeleton height={140} />
            <Skeleton height={200} />
            <Skeleton height={160} />
          </QueryPlaceholder>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 12 },
});
