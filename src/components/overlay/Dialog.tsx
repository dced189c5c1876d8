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

interface DialogProps {
  title: string;
  /** Buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  /** For a calendar, whose seven columns need the whole width of a small phone. */
  isFullWidth?: boolean;
  onRequestClose(): void;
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
  onRequestClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const padding = useSafePadding(isFullWidth ? 4 : 20, 8);

  return (
    <Overlay label={title} onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.safeArea, padding, {marginTop: top}]}>
          <View style={[styles.dialog, isFullWidth && styles.fullWidthDialog]}>
            {children}
            <View style={styles.actions}>{actions}</View>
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
  return (
    <DialogFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <DialogTitle title={frameProps.title} />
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
  fullWidthDialog: {maxWidth: 352},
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
}));
