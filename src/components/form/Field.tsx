import type {PropsWithChildren} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {ErrorText} from './ErrorText';

/** Binds a field to the form value at `name`, whose type is `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

interface FieldProps {
  label: string;
  /** Shown while there is no error. */
  hint?: string;
  errorMessage?: string;
}

/** A label above a control, and its hint or error below. The control carries its own accessible label. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <Text aria-hidden size="small" weight="semibold" color="secondaryText">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        hint !== undefined && (
          <Text size="small" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
});
