import { router } from 'expo-router';
import { dotted, networkAndLength, outcomeOf, peakRows } from '../../utils/present/runLabels.js';
import { startLabel } from '../../utils/present/times.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { StatusDisc } from '../ui/Disc.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function SiteCard({ site, today }) {
  const [lastRun] = site.runs;
  const outcome = lastRun && outcomeOf(lastRun);
  const lastTest = lastRun
    ? dotted(startLabel(lastRun, today), networkAndLength(lastRun))
    : 'No tests at this site';
  const peaks = peakRows(site.runs);
  const spoken = [
    site.name,
    outcome?.badge,
    lastTest,
    ...peaks.map(({ name, result }) => `${name}: ${result}`),
  ];

  return (
    <Card aria-label={spoken.filter(Boolean).join('. ')} onPress={() => router.navigate(`/sites/${site.id}`)}>
      <Column>
        <Row spread gap="md" align="flex-start">
          <Text variant="heading">{site.name}</Text>
          {outcome && <Badge label={outcome.badge} tone={outcome.tone} />}
        </Row>
        <Text variant="small" color="muted">
          {lastTest}
        </Text>
      </Column>
      <Row gap="lg" wrap>
        {peaks.map(({ slot, name, tone }) => (
          <Row key={slot} gap="xs">
            <StatusDisc tone={tone} size={16} />
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
