import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';
import { pageColumn } from './Scroller.js';

/** A header, a body that scrolls by itself, and a footer that stays above the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  // The keyboard covers the home bar, so that inset is not needed on top of it.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <SafeAreaView style={styles.page}>
        <View style={[pageColumn, styles.header]}>{header}</View>
        {children}
        {footer && (
          <View style={styles.footerEdge}>
            <View style={[pageColumn, styles.footer]}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingVertical: SPACE.sm },
  footerEdge: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.md },
}));
