import { useColumnBasis } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';
import { Reading } from '../charts/Reading.js';
import { Card } from '../ui/Card.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function MetricCards({ metrics }) {
  const style = {
    flexGrow: 1,
    flexBasis: useColumnBasis(),
    gap: SPACE.sm,
    padding: SPACE.md,
  };

  return (
    <Row wrap gap="md" align="stretch">
      {metrics.map(({ kind, title, figures: [headline, ...others], basis }) => (
        <Card key={title} accessible style={style} testID="metric">
          <Column>
            <Text variant="label" color={kind ?? 'muted'}>
              {title}
            </Text>
            <Reading number={headline.number} unit={headline.unit} />
            <Text variant="caption" color="muted">
              {headline.label} {basis}
            </Text>
          </Column>
          {others.length > 0 && (
            <Column>
              {others.map(({ label, number }) => (
                <Row key={label} spread gap="xs">
                  <Text variant="caption" color="muted">
                    {label}
                  </Text>
                  <Text variant="value" style={{ flexShrink: 0 }}>
                    {number}
                  </Text>
                </Row>
              ))}
            </Column>
          )}
        </Card>
      ))}
    </Row>
  );
}
