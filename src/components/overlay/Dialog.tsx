import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_WIDTH, RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {useKeyboardOwner} from '../layout/useKeyboardOwner';
import {useLayout} from '../layout/useLayout';
import {useSafePadding} from '../layout/useSafePadding';
import {Text} from '../Text';
import {Overlay} from './Overlay';

const CALENDAR_WIDTH = 352;
const SIDE_PANEL_WIDTH = 168;

interface DialogProps {
  title: string;
  /** Buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  /** For a calendar, whose seven columns need the whole width of a small phone. */
  isFullWidth?: boolean;
  /** Separates the actions from a list that scrolls behind them. */
  hasDivider?: boolean;
  onRequestClose(): void;
}

/** In a phone's landscape, a calendar needs the whole height, so the title and actions go beside it. */
function useHasSidePanel(isFullWidth = false): boolean {
  const {isShort, isLargeText} = useLayout();
  return isFullWidth && isShort && !isLargeText;
}

/** Hidden while the keyboard is up in landscape. */
export function DialogTitle({title}: {title: string}) {
  const styles = useStyles();
  const {isShort} = useLayout();
  const keyboardOwner = useKeyboardOwner();
  if (isShort && keyboardOwner) {
    return null;
  }
  return (
    <Text role="heading" size="title" weight="semibold" style={styles.title}>
      {title}
    </Text>
  );
}

/** A dialog whose `children` draw the title and scroll by themselves. */
export function DialogFrame({
  title,
  actions,
  isFullWidth = false,
  hasDivider = false,
  onRequestClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const padding = useSafePadding(isFullWidth ? 4 : 20, 8);
  const hasSidePanel = useHasSidePanel(isFullWidth);

  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.safeArea, padding, {marginTop: top}]}>
          <View
            style={[
              styles.dialog,
              isFullWidth && styles.fullWidthDialog,
              hasSidePanel && styles.horizontalDialog,
            ]}>
            {children}
            {hasSidePanel ? (
              <View style={styles.sidePanel}>
                <DialogTitle title={title} />
                <View style={styles.sideActions}>{actions}</View>
              </View>
            ) : (
              <View style={[styles.actions, hasDivider && styles.divided]}>
                {actions}
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Open while mounted. */
export function Dialog({
  children,
  ...frameProps
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const hasSidePanel = useHasSidePanel(frameProps.isFullWidth);
  return (
    <DialogFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.scrollView, hasSidePanel && styles.sideContent]}>
        {!hasSidePanel && <DialogTitle title={frameProps.title} />}
        <View style={!frameProps.isFullWidth && styles.paddedContent}>
          {children}
        </View>
      </ScrollView>
    </DialogFrame>
  );
}

const useStyles = createStyles(colors => ({
  keyboardArea: {flex: 1, pointerEvents: 'box-none'},
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  fullWidthDialog: {maxWidth: CALENDAR_WIDTH},
  horizontalDialog: {
    maxWidth: CALENDAR_WIDTH + SIDE_PANEL_WIDTH,
    flexDirection: 'row',
  },
  sideContent: {width: CALENDAR_WIDTH, marginTop: 12},
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  sideActions: {gap: 8, marginTop: 'auto', padding: 12},
  scrollView: {flexGrow: 0},
  title: {paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8},
  paddedContent: {gap: 12, paddingHorizontal: 20, paddingBottom: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
  },
  divided: {borderTopWidth: 1, borderColor: colors.divider},
}));
