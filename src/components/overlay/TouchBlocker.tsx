import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** Keeps touches from the siblings below it. On Android, gestures pass through a transparent view that has no handler. */
export function TouchBlocker() {
  const gesture = useMemo(() => Gesture.Manual(), []);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
