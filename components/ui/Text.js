import { Text as NativeText, StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { TYPE } from '../../styles/tokens.js';

const variants = StyleSheet.create(TYPE);

// Type that is large already would only crowd out the rest if it doubled.
const LARGEST_SCALE = { verdict: 1.2, countdown: 1.3, title: 1.4 };

export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[styles.text, variants[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' } });
