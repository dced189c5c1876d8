import {CONTROL_HEIGHT, RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';

/** The frame that text inputs and select buttons share. */
export const useFrameStyles = createStyles(colors => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.sheet,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
}));
