import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useColors } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Column, Row } from './layout.js';
import { Text } from './Text.js';

const ICONS = { yes: 'check', brand: 'info', muted: 'info', caution: 'alert', no: 'alert' };

/** Draws nothing without a `text`. */
export function Banner({ tone = 'caution', icon = ICONS[tone], title, text, role, children }) {
  const colors = useColors();
  useAnnouncement(role && text);
  if (!text) return null;
  return (
    <Row
      align="flex-start"
      gap="md"
      role={role}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill gap="sm">
        <Column>
          {title && (
            <Text variant="value" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

/** Something that the user asked for has failed. */
export const Problem = ({ text }) => <Banner tone="no" role="alert" text={text} />;

const styles = StyleSheet.create({ banner: { padding: SPACE.md, borderRadius: RADIUS.control } });
