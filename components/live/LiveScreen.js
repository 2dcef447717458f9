import { StyleSheet } from 'react-native';
import { useLiveView, useStopTest } from '../../hooks/useLiveRun.js';
import { useUnits } from '../../hooks/useSettings.js';
import { SPACE } from '../../styles/tokens.js';
import { Chart } from '../charts/Chart.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { LiveHeader } from './LiveHeader.js';
import { NewestEvents } from './NewestEvents.js';
import { Notices } from './Notices.js';

const CHART_HEIGHT = 72;

export function LiveScreen({ run }) {
  const units = useUnits();
  const view = useLiveView(run, units);
  const stop = useStopTest(run);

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
              height={CHART_HEIGHT}
              showsTimeAxis={chart.kind === 'latency'}
              isLive
            />
          ))}
        </Card>
        <NewestEvents lines={view.newestEvents} />
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({ charts: { gap: SPACE.xs, paddingVertical: SPACE.md } });
