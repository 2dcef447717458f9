import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { EventLine } from '../events/EventLine.js';
import { Card } from '../ui/Card.js';
import { Column } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export const NewestEvents = memo(function NewestEvents({ lines }) {
  return (
    <Card style={[styles.card, lines.length === 0 && styles.empty]}>
      {lines.map(({ intoRun, ...line }, i) => (
        <EventLine key={i} {...line} />
      ))}
      {lines.length === 0 && (
        <Column gap="xs" style={styles.empty}>
          <Text variant="label">No events so far</Text>
          <Text variant="caption" color="muted" style={styles.centred}>
            Drops and slow moments will be listed here. Leave the phone in place, on this screen.
          </Text>
        </Column>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centred: { textAlign: 'center', maxWidth: 300 },
});
