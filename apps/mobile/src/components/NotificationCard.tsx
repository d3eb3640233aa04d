import { View } from 'react-native';

import { Logo } from './Logo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { createThemedStyles, radii, shadows } from '../ui/theme';

/** A picture of a system notification from this app. */
export function NotificationCard({ title, body }: { title: string; body: string }) {
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.card}>
      <Logo size={38} shape="square" />
      <View style={styles.text}>
        <Text variant="captionStrong">{title}</Text>
        <Text variant="caption">{body}</Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 12, borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.floating },
  text: { flex: 1 },
}));
