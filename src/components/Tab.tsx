import {View, type StyleProp, type ViewStyle} from 'react-native';
import {CONTROL_HEIGHT} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TabProps {
  label: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** Receives the tab's x offset in its parent. */
  onPosition?(offset: number): void;
}

/** An underlined tab on the app bar. Its parent needs `role="tablist"`. */
export function Tab({label, isSelected, style, onPress, onPosition}: TabProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={event => onPosition?.(event.nativeEvent.layout.x)}
      style={[styles.tab, style]}>
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'activeTab' : 'inactiveTab'}
        numberOfLines={1}>
        {label}
      </Text>
      {isSelected && <View style={styles.underline} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tab: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  underline: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.activeTab,
  },
}));
