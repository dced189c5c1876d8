import {memo, type PropsWithChildren} from 'react';
import {Pressable, type PressableProps, type ViewStyle} from 'react-native';
import {Text} from '../../../../components/Text';
import {useFormatters} from '../../../../context/FormatProvider';
import type {Column} from '../../../../domain/columns';
import type {ColorName} from '../../../../theme/colors';
import {createStyles} from '../../../../theme/theme';
import type {TextSize} from '../../../../theme/typography';

interface TableCellProps<Name extends Column> extends Pick<
  PressableProps,
  | 'aria-label'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onLongPress'
> {
  column: Name;
  text: string;
  textSize: TextSize;
  color?: ColorName;
  style: ViewStyle;
  onPress(column: Name): void;
}

/** A button that is labeled with its column and `text`. It shows `children`, or else `text`. */
function UnmemoizedTableCell<Name extends Column>({
  column,
  text,
  textSize,
  color,
  style,
  onPress,
  children,
  ...pressableProps
}: PropsWithChildren<TableCellProps<Name>>) {
  const styles = useStyles();
  const {columnLabels} = useFormatters();
  return (
    <Pressable
      role="button"
      aria-label={
        text === '' ? columnLabels[column] : `${columnLabels[column]}, ${text}`
      }
      {...pressableProps}
      onPress={() => onPress(column)}
      style={({pressed}) => (pressed ? [style, styles.pressed] : style)}>
      {children ??
        (text !== '' && (
          <Text
            isTabular={column !== 'category'}
            size={textSize}
            color={color}
            numberOfLines={1}
            style={styles.text}>
            {text}
          </Text>
        ))}
    </Pressable>
  );
}

/** Memoized, so that a recycled or edited row skips the cells whose props are equal. */
export const TableCell = memo(
  UnmemoizedTableCell,
) as typeof UnmemoizedTableCell;

const useStyles = createStyles(colors => ({
  pressed: {backgroundColor: colors.pressed},
  text: {flexShrink: 1},
}));
