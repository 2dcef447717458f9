import { StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function VerdictCard({ outcome: { tone, word, headline }, reason }) {
  const backgroundColor = useColors()[`${tone}Solid`];
  return (
    <Column accessible gap="xs" style={[styles.card, { backgroundColor }]}>
      <Text variant={tone === 'caution' ? 'title' : 'verdict'} color="onSolid">
        {word}
      </Text>
      <Text variant="heading" color="onSolid">
        {headline}
      </Text>
      <Text color="onSolid">{reason}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.lg + SPACE.xs, borderRadius: RADIUS.card } });
