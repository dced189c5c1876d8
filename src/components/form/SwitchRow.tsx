import {Switch} from '@rneui/themed';
import {useController, type FieldValues} from 'react-hook-form';
import {Pressable, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/theme';
import {Text} from '../Text';
import type {FormFieldProps} from './Field';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose label is part of its touch target. */
export function SwitchRow({label, hint, value, onChange}: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.labels}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text size="small" color="secondaryText">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        // React Native Elements takes the thumb's color in the on state from `color`.
        color={colors.onPrimary}
        thumbColor={colors.onPrimary}
        trackColor={{false: colors.outline, true: colors.primary}}
        ios_backgroundColor={colors.outline}
        style={styles.switch}
      />
    </View>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormFieldProps<Values, boolean> & {hint?: string}) {
  const {field} = useController({control, name});
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  switch: {height: 28, alignSelf: 'center'},
});
