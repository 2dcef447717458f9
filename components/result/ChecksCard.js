import { StyleSheet } from 'react-native';
import { useTextRoom } from '../../styles/theme.js';
import { Strip, StripLegend } from '../charts/Strip.js';
import { Card, Divider, Heading } from '../ui/Card.js';
import { StatusDisc } from '../ui/Disc.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

const THREE_COLUMNS_FROM = 370;

export function ChecksCard({ checks, strip }) {
  return (
    <Card>
      <Column gap="sm">
        <Strip {...strip} />
        <StripLegend />
      </Column>
      {checks.length > 0 && (
        <Column gap="sm">
          <Row spread align="baseline">
            <Heading>Checks</Heading>
            <Text variant="caption" color="muted">
              Allowed
            </Text>
          </Row>
          {checks.map((check) => (
            <Check key={check.id} {...check} />
          ))}
        </Column>
      )}
    </Card>
  );
}

function Check({ label, measured, limit, tone, result }) {
  const isStacked = useTextRoom() < THREE_COLUMNS_FROM;
  return (
    <>
      <Divider />
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${result}. Measured ${measured}, allowed ${limit}.`}
      >
        <StatusDisc tone={tone} size={18} />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Column style={isStacked ? styles.stacked : styles.beside}>
          <Text variant="value" color={tone === 'no' ? 'no' : 'text'} style={styles.right}>
            {measured}
          </Text>
          <Text variant="caption" color="muted" style={[styles.right, !isStacked && styles.limit]}>
            {limit}
          </Text>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, letterSpacing: -0.2 },
  stacked: { maxWidth: '50%' },
  beside: { flexDirection: 'row', alignItems: 'baseline' },
  right: { textAlign: 'right' },
  limit: { minWidth: 88, paddingLeft: 6 },
});
