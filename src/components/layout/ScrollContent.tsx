import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MAX_WIDTH, SCREEN_PADDING} from '../../theme/metrics';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useSafePadding} from './useSafePadding';

/** The scrolling body of a screen: a centered column of cards. */
export function ScrollContent({
  maxWidth = MAX_WIDTH.content,
  children,
}: PropsWithChildren<{maxWidth?: number}>) {
  const padding = useSafePadding(SCREEN_PADDING, SCREEN_PADDING);
  const {scrollRef, contentRef, handleViewportLayout} =
    useFocusedInputScroll<ScrollView>();
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      contentContainerStyle={padding}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.column, {maxWidth}]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {width: '100%', alignSelf: 'center', gap: SCREEN_PADDING},
});
