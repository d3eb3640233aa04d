import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import type { Tone } from './theme';

export function Footnote({ icon, text, tone = 'success' }: { icon: LucideIcon; text: string; tone?: Tone }) {
  return (
    <Row gap={6} style={styles.footnote}>
      <Icon icon={icon} size={16} color={tone} />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ footnote: { justifyContent: 'center' } });
