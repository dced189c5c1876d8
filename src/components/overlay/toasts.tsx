import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import {MAX_WIDTH, MIN_TOUCH_SIZE, RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {Icon} from '../Icon';
import {useLayout} from '../layout/useLayout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const MESSAGE_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TOOLBAR_CLEARANCE = 80;

interface ToastAction {
  label: string;
  onPress(): void;
}

function presentToast(message: string, options: ToastShowParams) {
  Toast.show({text1: message, ...options});
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a message at the top, where neither the keyboard nor a sheet's buttons are. */
export function showToast(message: string): void {
  presentToast(message, {
    type: 'info',
    position: 'top',
    visibilityTime: MESSAGE_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  presentToast(message, {
    type: 'error',
    position: 'top',
    visibilityTime: LONG_DURATION_MS,
  });
}

export function showActionToast(message: string, action: ToastAction): void {
  presentToast(message, {
    type: 'info',
    visibilityTime: LONG_DURATION_MS,
    props: {action},
  });
}

function ToastBar({
  type,
  text1,
  isVisible,
  hide,
  props: {action},
}: ToastConfigParams<{action?: ToastAction}>) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, type === 'error' && styles.errorBar]}>
      {type === 'error' && (
        <Icon name="alert-circle-outline" size={20} color="onToast" />
      )}
      <Text color="onToast" weight="medium" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}>
          <Text color="toastAction" weight="semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: params => <ToastBar {...params} />,
  error: params => <ToastBar {...params} />,
};

/** Mounted once, above the overlays. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();
  // Action toasts are within thumb reach on a phone; a wide grid may have the keyboard at the bottom.
  return (
    <Toast
      config={TOAST_CONFIG}
      position={isWide ? 'top' : 'bottom'}
      topOffset={insets.top + 4}
      bottomOffset={insets.bottom + TOOLBAR_CLEARANCE}
    />
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    maxWidth: MAX_WIDTH.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  errorBar: {backgroundColor: colors.destructive},
  message: {flexShrink: 1, paddingVertical: 12},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
    marginLeft: 12,
  },
}));
