import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {RADIUS} from '../theme/metrics';
import {useColors} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

const TONES: Record<
  BannerTone,
  {background: ColorName; foreground: ColorName; icon: IconName}
> = {
  info: {
    background: 'primaryContainer',
    foreground: 'accent',
    icon: 'information-outline',
  },
  success: {
    background: 'successContainer',
    foreground: 'success',
    icon: 'check-circle-outline',
  },
  warning: {
    background: 'warningContainer',
    foreground: 'warning',
    icon: 'alert-outline',
  },
  error: {
    background: 'errorContainer',
    foreground: 'error',
    icon: 'alert-circle-outline',
  },
};

interface BannerProps {
  tone: BannerTone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A notice within a screen or sheet. `children`, such as chips, go below the text. */
export function Banner({
  tone,
  icon,
  title,
  message,
  children,
}: PropsWithChildren<BannerProps>) {
  const colors = useColors();
  const {background, foreground, icon: defaultIcon} = TONES[tone];
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon ?? defaultIcon} size={22} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        {message !== undefined && <Text size="small">{message}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 4,
  },
});
