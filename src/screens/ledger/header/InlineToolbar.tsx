import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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

/** The toolbar inside the header of a wide layout. */
export const InlineToolbar = memo(function InlineToolbar({
  onCommand,
}: ToolbarProps) {
  const {t} = useTranslation();
  const {isShort} = useLayout();

  function getButtonProps(command: ToolbarCommand) {
    return {
      icon: TOOLBAR_ICONS[command],
      label: t(`ledger.toolbar.${command}`),
      onPress: () => onCommand(command),
    };
  }

  function renderButton(command: ToolbarCommand) {
    return isShort ? (
      <IconButton color="accent" {...getButtonProps(command)} />
    ) : (
      <Chip {...getButtonProps(command)} />
    );
  }

  return (
    <WrapRow style={isShort && styles.shortToolbar}>
      {renderButton('reconcile')}
      {renderButton('reports')}
      {renderButton('export')}
      <IconButton color="accent" {...getButtonProps('search')} />
      <IconButton color="accent" {...getButtonProps('settings')} />
      {isShort ? (
        <Chip isFilled {...getButtonProps('addEntry')} />
      ) : (
        <Button
          isPill
          {...getButtonProps('addEntry')}
          style={styles.addButton}
        />
      )}
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  shortToolbar: {flexWrap: 'nowrap', columnGap: 0},
  addButton: {marginLeft: 'auto'},
});
