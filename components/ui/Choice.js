import { themedStyles, useColumnBasis } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Column, Row } from './layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One of a few options, each { value, label, detail? }. */
export function Choice({ label, options, value, onChange }) {
  const styles = useStyles();
  const flexBasis = useColumnBasis();
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row role="radiogroup" aria-label={label} align="stretch" wrap>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, { flexBasis }, isChosen && styles.chosen]}
            >
              <Text variant="label" color={isChosen ? 'brand' : 'text'} style={styles.centred}>
                {option.label}
              </Text>
              {option.detail && (
                <Text variant="caption" color="muted" style={styles.centred}>
                  {option.detail}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexGrow: 1,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: {
    padding: SPACE.sm - 1,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  centred: { textAlign: 'center' },
}));
