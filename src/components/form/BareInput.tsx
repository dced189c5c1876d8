import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useRef} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createStyles, useColors, useThemeMode} from '../../theme/theme';
import {FONT_FAMILIES, TEXT_METRICS} from '../../theme/typography';

type InputHandle = Pick<TextInput, 'focus' | 'setSelection'> | null | undefined;

export interface BareInputProps extends TextInputProps {
  inputRef?(input: InputHandle): void;
}

/** A themed text input without a frame. Inside a sheet, it makes the sheet follow the keyboard. */
export function BareInput({inputRef, style, ...props}: BareInputProps) {
  const handleRef = useRef<InputHandle>(null);
  const styles = useStyles();
  const colors = useColors();
  const mode = useThemeMode();
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      ref={(input: InputHandle) => {
        handleRef.current = input;
        inputRef?.(input);
      }}
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={mode}
      cursorColor={colors.accent}
      placeholderTextColor={colors.secondaryText}
      {...props}
      onFocus={event => {
        // iOS ignores selectTextOnFocus when the focus comes from autoFocus.
        if (props.autoFocus && props.selectTextOnFocus && props.value) {
          handleRef.current?.setSelection(0, props.value.length);
        }
        props.onFocus?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    // The frame around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_METRICS.body.fontSize,
  },
}));
