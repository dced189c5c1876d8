import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {MAX_WIDTH, RADIUS} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {useLayout} from './layout/useLayout';
import {Text} from './Text';

const MIN_WINDOW_HEIGHT_FOR_ICON = 600;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Fills its parent with a centered message. `children` are its actions. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  const {height, fontScale} = useLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled">
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ICON && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={44} color="accent" />
        </View>
      )}
      <Text role="heading" size="title" weight="semibold" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: {maxWidth: MAX_WIDTH.dialog, textAlign: 'center'},
  actions: {alignItems: 'center', gap: 8, marginTop: 12},
}));
