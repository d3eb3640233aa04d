import { formatSlotTimes, getLocalDate } from '@arribo/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlateBadge } from '../../components/PlateBadge';
import { useNow } from '../../hooks/useNow';
import { capitalize, useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { SectionHeading } from '../../ui/SectionHeading';
import { Touchable } from '../../ui/Touchable';
import type { SavedSlot } from './useSavedSlots';

/** Gives a dispatcher one tap to each truck that the five recent searches cannot hold. */
export function SavedSlotList({ savedSlots, onOpen }: { savedSlots: SavedSlot[]; onOpen(savedSlot: SavedSlot): void }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useNow();

  function renderSlot(savedSlot: SavedSlot) {
    const { id, slot, plate, terminalName, timeZone } = savedSlot.booking;
    const day = capitalize(formatRelativeDate(slot.date, getLocalDate(now, timeZone)));
    return (
      <Touchable key={id} onPress={() => onOpen(savedSlot)}>
        <ListItem title={formatSlotTimes(slot)} description={`${day} · ${terminalName}`}>
          <PlateBadge plate={plate} />
          <Icon icon={ChevronRightIcon} color="textSecondary" />
        </ListItem>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('search.savedSlots')} />
      <Card>{savedSlots.map(renderSlot)}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12, paddingTop: 12 } });
