import { createContext, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH, SPACE } from '../../styles/tokens.js';

/** A field hands in its frame while it has the focus, and null afterwards. */
export const KeepInView = createContext(() => {});

export function Scroller({ gap = 'md', children }) {
  const scrollView = useRef(null);
  const content = useRef(null);
  const view = useRef({ top: 0, height: 0, field: null });

  // The keyboard shrinks the view, which could leave the focused field behind the footer.
  function reveal(change) {
    const { top, height, field } = Object.assign(view.current, change);
    field?.current?.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
      const needed = Math.min(y, y + fieldHeight + SPACE.lg - height);
      if (needed > top) scrollView.current?.scrollTo({ y: needed, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={styles.grow}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => reveal({ height: nativeEvent.layout.height })}
    >
      <View ref={content} collapsable={false} style={[pageColumn, styles.content, { gap: SPACE[gap] }]}>
        <KeepInView value={(field) => reveal({ field })}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}

/** A virtualised list in the same column. */
export function List({ gap, ...props }) {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={[pageColumn, styles.content, { gap: SPACE[gap] }]}
      {...props}
    />
  );
}

export const pageColumn = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
