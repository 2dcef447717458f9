import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';
import { pageColumn } from './Scroller.js';

/** A header, a body that scrolls by itself, and a footer that stays above the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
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
