import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLiveRun } from '../../hooks/useLiveRun.js';
import { liveProgress } from '../../utils/present/liveView.js';
import { describeDuration, dotted } from '../../utils/present/runLabels.js';
import { minutesAndSeconds } from '../../utils/present/times.js';
import { counted, networkLabel } from '../../utils/rules/words/phrases.js';
import { Strip } from '../charts/Strip.js';
import { Badge } from '../ui/Badge.js';
import { Banner } from '../ui/Banner.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

// Reanimated skips this when the phone is set to reduce motion.
const APPEAR = FadeIn.duration(150);

/** All that moves with the clock, kept apart so that a tick redraws nothing else. */
export function LiveHeader({ run, view }) {
  const siteName = useLiveRun('siteName');
  const elapsedMs = useLiveRun('elapsedMs');
  const { strip, outage } = liveProgress(view, run, elapsedMs);
  const { length: drops } = view.drops;
  useAnnouncement(view.status.label);

  return (
    <Column gap="sm">
      <Column>
        <Row spread gap="md">
          <Text variant="label" role="heading" numberOfLines={1}>
            {siteName}
          </Text>
          <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
            {dotted(networkLabel(run.network), describeDuration(run.durationSec).name)}
          </Text>
        </Row>
        <Row gap="xs">
          <Row align="baseline" role="timer" accessible>
            <Text variant="countdown">{minutesAndSeconds(run.durationSec * 1000 - elapsedMs)}</Text>
            <Text variant="small" color="muted">
              left
            </Text>
          </Row>
          <Row gap="xs" wrap style={{ flex: 1, justifyContent: 'flex-end' }}>
            <Badge label={counted(drops, 'drop')} tone={drops > 0 ? 'no' : 'muted'} />
            <Badge {...view.status} />
          </Row>
        </Row>
      </Column>
      <Strip {...strip} />
      {outage && (
        <Animated.View entering={APPEAR}>
          <Banner tone="no" icon="offline" title={outage.title} text={outage.cause} />
        </Animated.View>
      )}
    </Column>
  );
}
