import { SPACE } from '../../styles/tokens.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

/** A large number with its unit. */
export function Reading({ number, unit, remark }) {
  return (
    <Row gap="xs" align="baseline" wrap style={{ maxWidth: '100%' }}>
      {remark && (
        <Text variant="time" color="muted" style={{ marginRight: SPACE.xs }}>
          {remark}
        </Text>
      )}
      <Text variant="figure">{number}</Text>
      <Text variant="caption" color="muted">
        {unit}
      </Text>
    </Row>
  );
}
