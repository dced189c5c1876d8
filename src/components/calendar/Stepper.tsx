import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../IconButton';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  onStep(offset: 1 | -1): void;
}

/** A period's name between previous and next buttons. */
export function Stepper({
  previousLabel,
  nextLabel,
  onStep,
  children,
}: PropsWithChildren<StepperProps>) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="accent"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon="chevron-right"
        color="accent"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, alignItems: 'center'},
});
