import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import type { LucideIcon } from '../ui/icons';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { sizes } from '../ui/theme';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  /** Takes the place of `value`. */
  children?: ReactNode;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ icon, label, value, children }: DetailRowProps) {
  return (
    <Row accessible isSpread wraps gap={2} style={styles.row}>
      <Row gap={10}>
        <Icon icon={icon} size={18} color="textSecondary" />
        <Text color="textSecondary">{label}</Text>
      </Row>
      <View style={styles.value}>{children ?? <Text variant="bodyStrong">{value}</Text>}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: 'center', paddingVertical: 10 },
  // The padding aligns a wrapped value with the label's text.
  value: { flexShrink: 1, paddingLeft: 28 },
});
