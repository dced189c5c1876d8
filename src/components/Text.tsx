import {memo} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createStyles} from '../theme/theme';
import {textStyles, type TextSize, type TextWeight} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: TextWeight;
  color?: ColorName;
  /** Gives all digits one width. Set it on amounts, dates and counts. */
  isTabular?: boolean;
}

export const Text = memo(function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        textStyles[size],
        textStyles[weight],
        colorStyles[color],
        isTabular && textStyles.tabular,
        style,
      ]}
    />
  );
});

const useColorStyles = createStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
