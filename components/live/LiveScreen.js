import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveView, useStopTest } from '../../hooks/useLiveRun.js';
import { useUnits } from '../../hooks/useSettings.js';
import { SPACE } from '../../styles/tokens.js';
import { NEWEST_EVENTS } from '../../utils/present/liveView.js';
import { Chart } from '../charts/Chart.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { LiveHeader } from './LiveHeader.js';
import { NewestEvents } from './NewestEvents.js';
import { Notices } from './Notices.js';

const HEIGHT_BESIDE_CHARTS = 532;

/** The charts share what the screen has left after the header, three events and Stop. */
function useChartHeight() {
  const { top, bottom } = useSafeAreaInsets();
  const share = (useWindowDimensions().height - top - bottom - HEIGHT_BESIDE_CHARTS) / 3;
  return Math.round(Math.min(200, Math.max(64, share)));
}

export function LiveScreen({ run }) {
  const units = useUnits();
  const view = useLiveView(run, units);
  const stop = useStopTest(run);
  const chartHeight = useChartHeight();
  // Each banner takes the room of one event, so that the rest stays on one screen.
  const banners = [view.openDrop, view.nothingAnswered, view.switchNotice].filter(Boolean).length;
  const events = view.newestEvents.slice(0, Math.max(1, NEWEST_EVENTS - banners));

  return (
    <Screen
      header={<LiveHeader run={run} view={view} />}
      footer={<Button kind="danger" label="Stop" onPress={stop} />}
    >
      <Scroller gap="sm">
        <Notices run={run} nothingAnswered={view.nothingAnswered} switchNotice={view.switchNotice} />
        <Card style={styles.charts}>
          {view.charts.map((chart, i) => (
            <Chart
              key={chart.kind}
              chart={chart}
              reading={view.readings[i]}
              units={units}
              height={chartHeight}
              showsTimeAxis={chart.kind === 'latency'}
              isLive
            />
          ))}
        </Card>
        <NewestEvents lines={events} />
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({ charts: { gap: SPACE.xs, paddingVertical: SPACE.md } });
