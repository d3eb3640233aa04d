import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BellIcon, CalendarPlusIcon, QrCodeIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { SectionHeading } from '../../ui/SectionHeading';

const FEATURES = [
  { name: 'booking', icon: CalendarPlusIcon },
  { name: 'receipt', icon: QrCodeIcon },
  { name: 'alerts', icon: BellIcon },
] as const;

/** Shown until the first search. */
export function Introduction() {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <SectionHeading title={t('search.introduction.title')} />
      <View>
        {FEATURES.map(({ name, icon }) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`search.introduction.${name}.title`)}
            description={t(`search.introduction.${name}.description`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 4, paddingTop: 20 } });
