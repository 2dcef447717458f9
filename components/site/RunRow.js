import { router } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { dotted, networkAndLength, outcomeOf } from '../../utils/present/runLabels.js';
import { startLabel } from '../../utils/present/times.js';
import { capitalised } from '../../utils/rules/words/phrases.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

const ACTIONS = [{ name: 'delete', label: 'Delete test' }];

export function RunRow({ run, today, onDelete }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  // A swipe with a mouse ends in a press as well.
  const isSwiping = useRef(false);
  const unlessSwiping = (action) => !isSwiping.current && action();
  const { badge, tone } = outcomeOf(run);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="delete" color="onSolid" />
        </View>
      )}
    >
      <Card
        style={styles.card}
        onPress={() => unlessSwiping(() => router.navigate(`/runs/${run.id}`))}
        onLongPress={() => unlessSwiping(onDelete)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      >
        <Row>
          <Column fill>
            <Text variant="label">{startLabel(run, today)}</Text>
            <Text variant="caption" color="muted">
              {dotted(capitalised(run.timeSlot), networkAndLength(run))}
            </Text>
          </Column>
          <Badge label={badge} tone={tone} />
          <Icon name="forward" size={18} />
        </Row>
      </Card>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.md, paddingRight: SPACE.md },
  bin: {
    width: 72,
    marginLeft: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.noSolid,
  },
}));
