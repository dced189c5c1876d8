import {ListItem} from '@rneui/themed';
import {View, type AccessibilityProps} from 'react-native';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {useLayout} from './layout/useLayout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
  hasTopDivider?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailingIcon,
  isDestructive = false,
  hasTopDivider = false,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  // A long subtitle wraps beside the value instead of moving it to the next line.
  const canValueWrap = isLargeText || subtitle === undefined;
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      {...touchableProps}
      onPress={() => onPress()}>
      <ListItem containerStyle={[styles.row, hasTopDivider && styles.divided]}>
        {icon && (
          <Icon
            name={icon}
            size={22}
            color={isDestructive ? 'error' : 'accent'}
          />
        )}
        <View style={[styles.content, canValueWrap && styles.wrappingContent]}>
          <View style={styles.shrinkable}>
            <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
            {subtitle !== undefined && (
              <Text size="small" color="secondaryText">
                {subtitle}
              </Text>
            )}
          </View>
          {value !== undefined && (
            <Text
              color="secondaryText"
              style={canValueWrap ? styles.shrinkable : styles.inlineValue}>
              {value}
            </Text>
          )}
        </View>
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={22}
            color={trailingIcon === 'check' ? 'accent' : 'secondaryText'}
          />
        )}
      </ListItem>
    </Touchable>
  );
}

/** One option of a radio group. */
export function ChoiceRow({
  isSelected,
  ...props
}: ListRowProps & {isSelected: boolean}) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'check' : undefined}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: 'transparent',
  },
  divided: {borderTopWidth: 1, borderColor: colors.divider},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrappingContent: {flexWrap: 'wrap'},
  shrinkable: {flexShrink: 1},
  inlineValue: {flexShrink: 0, maxWidth: '60%', textAlign: 'right'},
}));
