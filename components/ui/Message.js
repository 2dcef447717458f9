import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { Disc } from './Disc.js';
import { Column } from './layout.js';
import { Text } from './Text.js';

/** Fills the space where there is nothing else to show, under an icon or a `picture`. */
export function Message({ icon, tone = 'brand', picture, title, text }) {
  return (
    <Column gap="md" style={styles.message}>
      {picture ?? <Disc icon={icon} tone={tone} size={64} />}
      <Text variant="figure" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  text: { textAlign: 'center', maxWidth: 320 },
});
