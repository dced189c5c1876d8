/** The commands that a header holds. */
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {useLayout} from '../../../components/layout/useLayout';
import {WrapRow} from '../../../components/layout/WrapRow';
import {
  TOOLBAR_ICONS,
  type ToolbarCommand,
  type ToolbarProps,
} from './toolbarCommands';

function useCommandProps({onCommand}: ToolbarProps) {
  const {t} = useTranslation();
  return (command: ToolbarCommand) => ({
    icon: TOOLBAR_ICONS[command],
    label: t(`ledger.toolbar.${command}`),
    onPress: () => onCommand(command),
  });
}

export function ReconcileChip(props: ToolbarProps) {
  const getCommandProps = useCommandProps(props);
  return <Chip {...getCommandProps('reconcile')} />;
}

export const InlineToolbar = memo(function InlineToolbar(props: ToolbarProps) {
  const getCommandProps = useCommandProps(props);
  return (
    <WrapRow>
      <Chip {...getCommandProps('reconcile')} />
      <Chip {...getCommandProps('reports')} />
      <Chip {...getCommandProps('export')} />
      <IconButton color="accent" {...getCommandProps('search')} />
      <IconButton color="accent" {...getCommandProps('settings')} />
      <Button
        isPill
        {...getCommandProps('addEntry')}
        style={styles.addButton}
      />
    </WrapRow>
  );
});

/** A phone in portrait has the other commands in its bottom toolbar. */
export const CompactToolbar = memo(function CompactToolbar(
  props: ToolbarProps,
) {
  const getCommandProps = useCommandProps(props);
  const {isWide} = useLayout();
  const iconCommands: ToolbarCommand[] = isWide
    ? ['reconcile', 'reports', 'export', 'search', 'settings']
    : ['reconcile'];
  return (
    <View style={styles.compactToolbar}>
      {iconCommands.map(command => (
        <IconButton
          key={command}
          color="accent"
          {...getCommandProps(command)}
        />
      ))}
      {isWide && <Chip isFilled {...getCommandProps('addEntry')} />}
    </View>
  );
});

const styles = StyleSheet.create({
  addButton: {marginLeft: 'auto'},
  compactToolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
  },
});
