import { useState } from 'react';
import { readingAt } from '../../utils/present/charts/series.js';
import { marksLegend } from '../../utils/present/charts/shapes.js';
import { clockTime } from '../../utils/present/times.js';
import { Chart } from '../charts/Chart.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

const CHART_HEIGHT = 96;

/** A touch on any chart shows all three at that moment. */
export function ChartsCard({ charts, run, units }) {
  const [touchedT, setTouchedT] = useState(null);

  function readingFor(chart) {
    if (touchedT === null) return undefined;
    const reading = readingAt(chart, touchedT, units);
    return { ...reading, remark: [clockTime(run, reading.t), reading.remark].filter(Boolean).join(', ') };
  }

  return (
    <Card title="Minute by minute">
      {charts.map((chart) => {
        const reading = readingFor(chart);
        return (
          <Chart
            key={chart.kind}
            chart={chart}
            units={units}
            height={CHART_HEIGHT}
            showsTimeAxis={chart.kind === 'latency'}
            reading={reading}
            cursorT={reading?.t}
            onPoint={setTouchedT}
          />
        );
      })}
      <Text variant="caption" color="muted">
        Touch a chart for the time and value there. {marksLegend(charts)}
      </Text>
    </Card>
  );
}
