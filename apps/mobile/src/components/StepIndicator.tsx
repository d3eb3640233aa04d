import { View } from 'react-native';

import { Row } from '../ui/Row';
import { createThemedStyles, radii, sizes } from '../ui/theme';

/** The booking flow's progress. The header states the step in words. */
export function StepIndicator({ currentStep }: { currentStep: 1 | 2 }) {
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.indicator}>
      {[1, 2].map((step) => (
        <View key={step} style={[styles.segment, step <= currentStep && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { paddingHorizontal: sizes.gutter, paddingBottom: 12 },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
