import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { EventLine } from '../events/EventLine.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

export const NewestEvents = memo(function NewestEvents({ lines }) {
  return (
    <Card style={styles.card}>
      {lines.map(({ intoRun, ...line }, i) => (
        <EventLine key={i} {...line} />
      ))}
      {lines.length === 0 && (
        <Text variant="small" color="muted">
          No events so far. Drops and slow moments will be listed here.
        </Text>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingVertical: SPACE.md } });
