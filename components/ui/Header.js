import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { HEADER_TEXT_SCALE, SPACE } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Column, Row } from './layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const goHome = () => router.dismissTo('/');

const goBack = () => (router.canGoBack() ? router.back() : goHome());

export function Header({ title, subtitle, action }) {
  return (
    <Row gap="xs">
      <Touchable aria-label="Back" onPress={goBack} style={styles.back}>
        <Icon name="back" color="brand" size={26} />
      </Touchable>
      <Column fill>
        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ back: { alignItems: 'center', marginLeft: -SPACE.md } });
