import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../components/layout/useLayout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/metrics';
import {useColors} from '../../theme/theme';

const TONES = {
  instruction: {
    background: 'primaryContainer',
    foreground: 'accent',
    icon: 'information-outline',
  },
  hint: {
    background: 'warningContainer',
    foreground: 'warning',
    icon: 'lightbulb-on-outline',
  },
  finished: {
    background: 'successContainer',
    foreground: 'success',
    icon: 'check-decagram',
  },
} as const;

interface StatusBannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: {label: string; onPress(): void};
}

/** Has one height for up to three lines of text, so that a tick which changes the status does not move the rows below it. */
export function StatusBanner({
  tone,
  title,
  message,
  action,
}: StatusBannerProps) {
  const colors = useColors();
  const {isLargeText} = useLayout();
  const {background, foreground, icon} = TONES[tone];

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      style={[
        styles.banner,
        !isLargeText && styles.horizontalBanner,
        {backgroundColor: colors[background]},
      ]}>
      {!isLargeText && (
        <Icon name={icon} size={title ? 36 : 22} color={foreground} />
      )}
      <View accessible style={!isLargeText && styles.flexibleText}>
        {title !== undefined && (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text size="small">{message}</Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text size="small" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 72,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  horizontalBanner: {flexDirection: 'row', alignItems: 'center', gap: 8},
  flexibleText: {flex: 1},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: 4,
  },
});
