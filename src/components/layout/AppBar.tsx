import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../theme/theme';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {useLayout} from './useLayout';

export interface AppBarProps {
  title: string;
  /** Shows the back button. */
  onBack?(): void;
  /** Icon buttons with `color="onAppBar"`. */
  actions?: ReactNode;
  /** Below the title on a phone in portrait, beside it elsewhere. */
  tabs?: ReactNode;
}

export function AppBar({title, onBack, actions, tabs}: AppBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isWide, isShort} = useLayout();
  const hasInlineTabs = isWide && tabs !== undefined;

  return (
    <View
      style={[
        styles.appBar,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View
        style={[
          styles.titleRow,
          isShort ? styles.shortTitleRow : hasInlineTabs && styles.tabRow,
        ]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="onAppBar"
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          size="title"
          weight="semibold"
          color="onAppBar"
          numberOfLines={1}
          style={[
            styles.title,
            hasInlineTabs ? styles.titleBesideTabs : styles.fullWidthTitle,
          ]}>
          {title}
        </Text>
        {hasInlineTabs && <View style={styles.inlineTabs}>{tabs}</View>}
        {actions}
      </View>
      {!hasInlineTabs && tabs}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  appBar: {backgroundColor: colors.appBar},
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  shortTitleRow: {minHeight: 48},
  tabRow: {paddingTop: 8},
  title: {marginHorizontal: 12},
  fullWidthTitle: {flex: 1},
  titleBesideTabs: {maxWidth: '36%'},
  inlineTabs: {flex: 1, alignSelf: 'flex-end', marginLeft: 8},
}));
