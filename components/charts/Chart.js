import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme.js';
import { RADIUS, SPACE, TYPE } from '../../styles/tokens.js';
import { spokenSummary } from '../../utils/present/charts/series.js';
import { plotHeight, timeAtX, xAtTime } from '../../utils/present/charts/shapes.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';
import { Plot } from './Plot.js';
import { Reading } from './Reading.js';

/** A titled chart with one `reading` beside the title. With `onPoint`, a touch picks the moment `cursorT`. */
export function Chart({ chart, reading, cursorT, onPoint, ...plot }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  // Returns nothing: a true result from onResponderGrant would stop the page from scrolling.
  const point = ({ nativeEvent }) => void onPoint(timeAtX(chart, nativeEvent.locationX, width));
  const touch = onPoint && {
    onStartShouldSetResponder: () => true,
    onResponderGrant: point,
    onResponderMove: point,
  };

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Row spread wrap style={styles.titleRow}>
        <Text variant="label" color={chart.kind}>
          {chart.title}
        </Text>
        {reading && !chart.notice && <Reading {...reading} />}
      </Row>
      {chart.notice ? (
        <View style={styles.notice}>
          <Text variant="small" color="muted" style={styles.centred}>
            {chart.notice}
          </Text>
        </View>
      ) : (
        <View accessible role="img" aria-label={spokenSummary(chart, plot.units)} {...touch}>
          <View style={[styles.untouchable, { height: plotHeight(plot) }]}>
            {width > 0 && <Plot chart={chart} width={width} {...plot} />}
            {cursorT !== undefined && (
              <View
                style={[
                  styles.cursor,
                  { left: xAtTime(chart, cursorT, width), height: plot.height - SPACE.xs },
                ]}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  titleRow: { minHeight: TYPE.figure.lineHeight, rowGap: 0 },
  notice: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.page },
  centred: { textAlign: 'center' },
  untouchable: { pointerEvents: 'none', userSelect: 'none' },
  cursor: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.text },
}));
