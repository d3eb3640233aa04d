import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap={6} style={styles.footnote}>
      <Icon icon={icon} size={16} color="success" />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { justifyContent: 'center' } });
