import { Text as NativeText, StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { HEADER_TEXT_SCALE, TYPE } from '../../styles/tokens.js';

const variants = StyleSheet.create(TYPE);

// Type that is large already would only crowd out the rest if it doubled.
const LARGEST_SCALE = { verdict: 1.2, countdown: HEADER_TEXT_SCALE, title: HEADER_TEXT_SCALE };

const keepUnitsOnTheLine = (text) =>
  text.replace(/(\d) (?=(m?s|min|Mbps|[KM]B|dBm|bars?|drops?)\b)/g, '$1\u00A0');

export function Text({ variant = 'body', color = 'text', style, children, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[styles.text, variants[variant], { color: colors[color] }, style]}
      {...props}
    >
      {typeof children === 'string' ? keepUnitsOnTheLine(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' } });
