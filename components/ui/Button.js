import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useColors } from '../../styles/theme.js';
import { HEADER_TEXT_SCALE, RADIUS, SPACE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Row } from './layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  primary: 'onSolid',
  secondary: 'text',
  danger: 'no',
  link: 'brand',
  disabled: 'muted',
};

export function Button({ label, kind = 'secondary', icon, busy, disabled, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const look = disabled ? 'disabled' : kind;
  const color = LABEL_COLORS[look];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, look !== 'link' && styles.boxed, styles[look]]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text
        variant="action"
        color={color}
        style={styles.label}
        maxFontSizeMultiplier={kind === 'link' ? HEADER_TEXT_SCALE : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, in equal widths. */
export function ButtonRow({ children }) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  boxed: {
    width: '100%',
    minHeight: 48,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  primary: { minHeight: 52, backgroundColor: colors.brandSolid, borderColor: colors.brandSolid },
  disabled: { minHeight: 52, backgroundColor: colors.mutedTint },
  label: { textAlign: 'center' },
  share: { flex: 1, flexDirection: 'row' },
}));
