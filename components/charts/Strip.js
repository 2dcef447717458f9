import { View } from 'react-native';
import { themedStyles, useColors } from '../../styles/theme.js';
import { RADIUS } from '../../styles/tokens.js';
import { STRIP_LEGEND } from '../../utils/present/strip.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function Strip({ segments, spoken }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={spoken} style={styles.track}>
      {segments.map(({ role, left, width }, i) => (
        <View key={i} style={[styles.segment, { left, width, backgroundColor: colors[role] }]} />
      ))}
    </View>
  );
}

export function StripLegend() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="md" wrap aria-hidden>
      {Object.entries(STRIP_LEGEND).map(([role, name]) => (
        <Row key={role} gap="xs">
          <View style={[styles.key, { backgroundColor: colors[role] }]} />
          <Text variant="caption" color="muted">
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  key: { width: 10, height: 10, borderRadius: 3 },
}));
