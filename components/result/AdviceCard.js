import { router } from 'expo-router';
import { Button, ButtonRow } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function AdviceCard({ advice, run }) {
  return (
    <Card title="What to do">
      {advice.map((sentence, i) => (
        <Row key={sentence} gap="md" align="baseline" accessible>
          {advice.length > 1 && (
            <Text variant="value" color="brand" style={{ flexShrink: 0 }}>
              {i + 1}
            </Text>
          )}
          <Text>{sentence}</Text>
        </Row>
      ))}
      {run.verdict === null && (
        <ButtonRow>
          {run.state === 'failed' && (
            <Button label="Settings" onPress={() => router.navigate('/settings?open=advanced')} />
          )}
          <Button label="Test again" onPress={() => router.navigate(`/new-test?siteId=${run.siteId}`)} />
        </ButtonRow>
      )}
    </Card>
  );
}
