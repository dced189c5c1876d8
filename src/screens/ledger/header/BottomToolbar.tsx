import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {BottomBar} from '../../../components/layout/BottomBar';
import {useLayout} from '../../../components/layout/useLayout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {RADIUS} from '../../../theme/metrics';
import {createStyles} from '../../../theme/theme';
import {
  TOOLBAR_ICONS,
  type ToolbarCommand,
  type ToolbarProps,
} from './toolbarCommands';

/** The toolbar of a phone in portrait. */
export const BottomToolbar = memo(function BottomToolbar({
  onCommand,
}: ToolbarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();

  function renderItem(command: ToolbarCommand, shortLabel?: string) {
    const label = t(`ledger.toolbar.${command}`);
    return (
      <Touchable
        aria-label={label}
        onPress={() => onCommand(command)}
        style={styles.item}>
        <Icon name={TOOLBAR_ICONS[command]} size={isLargeText ? 32 : 24} />
        {!isLargeText && (
          <Text size="caption" weight="medium" color="secondaryText">
            {shortLabel ?? label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <BottomBar>
      <View style={styles.items}>
        {renderItem('search')}
        {renderItem('export')}
        <Touchable
          aria-label={t('ledger.toolbar.addEntry')}
          onPress={() => onCommand('addEntry')}
          style={styles.item}>
          <View style={styles.addButton}>
            <Icon name={TOOLBAR_ICONS.addEntry} size={28} color="onPrimary" />
          </View>
        </Touchable>
        {renderItem('reports')}
        {renderItem('settings', t('ledger.toolbar.settingsShort'))}
      </View>
    </BottomBar>
  );
});

const useStyles = createStyles(colors => ({
  items: {flexDirection: 'row'},
  item: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  addButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
