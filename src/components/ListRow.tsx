import {ListItem} from '@rneui/themed';
import {View, type AccessibilityProps} from 'react-native';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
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
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text color={isDestructive ? 'error' : 'text'} style={styles.title}>
              {title}
            </Text>
            {value !== undefined && (
              <Text color="secondaryText" style={styles.title}>
                {value}
              </Text>
            )}
          </View>
          {subtitle !== undefined && (
            <Text size="small" color="secondaryText">
              {subtitle}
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
  content: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: {flexShrink: 1},
}));
