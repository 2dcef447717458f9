import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';
import { FONTS } from '../../styles/tokens.js';
import { chartShapes, plotHeight } from '../../utils/present/charts/shapes.js';

const ELEMENTS = { path: Path, circle: Circle };

const Shape = memo(function Shape({ tag, text, ...props }) {
  if (tag === 'text') {
    return (
      <Text fontFamily={FONTS.regular} {...props}>
        {text}
      </Text>
    );
  }
  const Element = ELEMENTS[tag];
  return <Element {...props} />;
});

/** Redraws only when its own data has changed. */
export const Plot = memo(function Plot({ chart, ...options }) {
  const colors = useColors();
  return (
    <Svg width={options.width} height={plotHeight(options)}>
      {chartShapes(chart, { ...options, colors }).map((shape, i) => (
        <Shape key={i} {...shape} />
      ))}
    </Svg>
  );
}, isEqual);
