import { peakRows, peakSuggestion } from '../../utils/present/runLabels.js';
import { Badge } from '../ui/Badge.js';
import { Banner } from '../ui/Banner.js';
import { Card } from '../ui/Card.js';
import { Disc, StatusDisc } from '../ui/Disc.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

const TICK_SIZE = 26;

// The tick is blue because it means "tested", whatever the verdict was.
export function PeakChecklist({ runs, today }) {
  return (
    <Card title="Peak times">
      {peakRows(runs).map(({ slot, run, name, hours, tone, result }) => (
        <Row
          key={slot}
          gap="md"
          accessible
          role="group"
          aria-label={`${name}, ${hours}: ${run ? `tested, ${result}` : result}`}
        >
          {run ? <Disc icon="check" tone="brand" size={TICK_SIZE} /> : <StatusDisc size={TICK_SIZE} />}
          <Row spread wrap style={{ flex: 1 }}>
            <Column>
              <Text variant="label">{name}</Text>
              <Text variant="time" color="muted">
                {hours}
              </Text>
            </Column>
            <Badge label={result} tone={tone} />
          </Row>
        </Row>
      ))}
      <Banner tone="brand" icon="clock" text={peakSuggestion(runs, today)} />
    </Card>
  );
}
