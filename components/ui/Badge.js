import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Text } from './Text.js';

export function Badge({ label, tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
});
