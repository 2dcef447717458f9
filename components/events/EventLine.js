import { Disc } from '../ui/Disc.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

const ICONS = {
  drop: 'offline',
  restore: 'check',
  network_switch: 'switch',
  timeout: 'timeout',
  high_latency: 'timer',
  slow_speed: 'slow',
  weak_signal: 'signal',
  server_error: 'server',
  paused: 'pause',
};

export function EventLine({ type, tone, title, detail, clock, intoRun, children }) {
  return (
    <Row gap="md" align="flex-start">
      <Disc icon={ICONS[type]} tone={tone} size={30} />
      <Column fill>
        <Row spread align="baseline">
          <Text variant="label">{title}</Text>
          {clock && <Time>{clock}</Time>}
        </Row>
        <Row spread align="baseline">
          <Text variant="caption" color="muted">
            {detail}
          </Text>
          {intoRun && <Time>{intoRun} in</Time>}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const Time = (props) => <Text variant="time" color="muted" style={{ flexShrink: 0 }} {...props} />;
