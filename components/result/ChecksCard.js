import { StyleSheet } from 'react-native';
import { Strip, StripLegend } from '../charts/Strip.js';
import { Card, Divider, Heading } from '../ui/Card.js';
import { StatusDisc } from '../ui/Disc.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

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
  return (
    <>
      <Divider />
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${result}. Measured ${measured}, allowed ${limit}.`}
      >
        <StatusDisc tone={tone} />
        <Row spread wrap style={styles.finding}>
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
          <Text variant="value" color={tone === 'no' ? 'no' : 'text'}>
            {measured}
          </Text>
        </Row>
        <Text variant="caption" color="muted" style={styles.limit}>
          {limit}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  finding: { flex: 1, rowGap: 0, columnGap: 4 },
  label: { flexGrow: 1, flexBasis: '45%' },
  limit: { width: '26%', textAlign: 'right' },
});
