import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { RADIUS } from '../../styles/tokens.js';
import { Icon } from './Icon.js';

const STATUS_ICONS = { yes: 'check', no: 'cross' };

/** An icon on a round tint. */
export function Disc({ icon, tone, size }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

/** A tick for yes, a cross for no, and otherwise an empty ring. */
export function StatusDisc({ tone, size = 20 }) {
  const colors = useColors();
  const icon = STATUS_ICONS[tone];
  const look = icon ? { backgroundColor: colors[tone] } : { borderWidth: 1.5, borderColor: colors.outline };
  return (
    <View style={[styles.disc, { width: size, height: size }, look]}>
      {icon && <Icon name={icon} color="card" size={size - 6} strokeWidth={3.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
