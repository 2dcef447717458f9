import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';

const KEYS = [0, 1, 2].flatMap((row) =>
  [0, 1, 2].map((column) => ({ x: 51 + column * 18, y: 98 + row * 14 })),
);

/** A card terminal showing a tick. */
export function TerminalPicture() {
  const colors = useColors();
  return (
    <Svg width={180} height={180} viewBox="0 0 180 180" aria-hidden>
      <Circle cx={90} cy={90} r={88} fill={colors.brandTint} />
      <Rect
        x={41}
        y={36}
        width={70}
        height={112}
        rx={14}
        fill={colors.card}
        stroke={colors.brand}
        strokeWidth={3}
      />
      <Rect x={51} y={48} width={50} height={40} rx={7} fill={colors.brandSolid} />
      {KEYS.map((key) => (
        <Rect
          key={`${key.x} ${key.y}`}
          {...key}
          width={14}
          height={9}
          rx={3}
          fill={colors.brand}
          fillOpacity={0.3}
        />
      ))}
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M66 68l7 7l13-14" stroke={colors.onSolid} />
        <Path
          d="M124 60a14 14 0 0 1 0 17M134 53a26 26 0 0 1 0 31M144 46a38 38 0 0 1 0 45"
          stroke={colors.brand}
        />
      </G>
    </Svg>
  );
}
