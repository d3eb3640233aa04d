import {
  calculateEarliestReachableTime,
  calculateTravelMinutes,
  formatLocalTime,
  getLocalDate,
  type Position,
  type Terminal,
} from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DarkCard } from '../../components/DarkCard';
import { formatDuration, useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { DashedLine } from '../../ui/DashedLine';
import { Icon } from '../../ui/Icon';
import { TruckIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COMPACT_FONT_SCALE } from '../../ui/theme';

export function ArrivalEstimate({ position, terminal }: { position: Position; terminal: Terminal }) {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDate } = useFormatters();
  const now = useNow();
  const { avgSpeedKmh, timeZone } = terminal;
  const arrival = calculateEarliestReachableTime(now, position, avgSpeedKmh);
  const arrivalDate = getLocalDate(arrival, timeZone);
  const today = getLocalDate(now, timeZone);
  const duration = formatDuration(calculateTravelMinutes(position, avgSpeedKmh));

  return (
    <DarkCard>
      <View accessible aria-label={t('slotPicker.earliestArrival', { time: formatInstant(arrival, timeZone) })}>
        <Row isSpread>
          <Text variant="overline" color="textSecondary" style={styles.fixedWidth}>
            {t('position.now')}
          </Text>
          <Text variant="overline" color="textSecondary">
            {t('position.earliest')}
            {arrivalDate !== today && ` · ${formatRelativeDate(arrivalDate, timeZone)}`}
          </Text>
        </Row>
        <Row>
          <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatLocalTime(now, timeZone)}
          </Text>
          <DashedLine color="inputBorder" />
          <Icon icon={TruckIcon} size={22} />
          <DashedLine color="inputBorder" />
          <Text variant="figure" color="slotCardAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatLocalTime(arrival, timeZone)}
          </Text>
        </Row>
      </View>
      <Text>
        {position.positionMode === 'origin'
          ? t('position.originEstimate', { duration })
          : t('position.enRouteEstimate', { duration, terminal: terminal.name, speed: avgSpeedKmh })}
      </Text>
    </DarkCard>
  );
}

const styles = StyleSheet.create({ fixedWidth: { flexShrink: 0 } });
