import { View } from 'react-native';
import { themedStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Heading({ children }) {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

export function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, style]} {...props}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Surface>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
