import { themedStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Row } from './layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, count, isChosen, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...props}>
      <Row style={[styles.chip, isChosen && styles.chosen]}>
        <Text variant="badge" color={isChosen ? 'onSolid' : 'text'} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="time" color={isChosen ? 'onSolid' : 'muted'}>
            {count}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%' },
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brandSolid, backgroundColor: colors.brandSolid },
}));
