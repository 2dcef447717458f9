import { View } from 'react-native';
import { themedStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { EventLine } from './EventLine.js';

/** A slice of the log's card, since a virtualised list cannot sit inside one. */
export function LogItem({ item: { events, isOpen, isInside }, line, isFirst, isLast, onToggle }) {
  const styles = useStyles();
  const style = [styles.slice, isFirst && styles.first, isLast && styles.last, isInside && styles.inside];

  if (events.length === 1) {
    return (
      <View accessible style={style}>
        <EventLine {...line} />
      </View>
    );
  }
  return (
    <Touchable aria-expanded={isOpen} onPress={onToggle} style={style}>
      <EventLine {...line} clock={null}>
        <Row gap="xs" style={styles.toggle}>
          <Text variant="badge" color="brand">
            {isOpen ? 'Hide' : 'Show each'}
          </Text>
          <Icon name={isOpen ? 'collapse' : 'expand'} color="brand" size={16} />
        </Row>
      </EventLine>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    padding: SPACE.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  inside: { paddingLeft: SPACE.xl + SPACE.sm, paddingVertical: SPACE.sm },
  toggle: { marginTop: SPACE.xs },
}));
