import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useFrameStyles} from './frameStyles';

interface SelectButtonProps {
  label: string;
  valueText: string;
  /** Replaces the trailing chevron. */
  leadingIcon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  valueText,
  leadingIcon,
  isInvalid = false,
  onPress,
}: SelectButtonProps) {
  const {t} = useTranslation();
  const frameStyles = useFrameStyles();
  return (
    <Touchable
      aria-label={t('common.labeledValue', {label, value: valueText})}
      onPress={onPress}
      style={[frameStyles.frame, isInvalid && frameStyles.invalid]}>
      {leadingIcon && <Icon name={leadingIcon} size={18} />}
      <Text style={styles.value}>{valueText}</Text>
      {!leadingIcon && <Icon name="chevron-down" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: 2},
});
