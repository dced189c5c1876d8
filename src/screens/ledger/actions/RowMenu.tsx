import {useTranslation} from 'react-i18next';
import type {ListRowProps} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/overlay/MenuSheet';
import {useWrite} from '../../../components/useWrite';
import {useFormatters} from '../../../context/FormatProvider';
import {useRead} from '../../../context/useRead';
import type {Entry} from '../../../domain/model';
import {
  moveEntry,
  readDayNeighbors,
  type MoveDirection,
} from '../../../services/entryOrder';
import type {EntryCommands} from './entryCommands';

interface RowMenuProps {
  entry: Entry;
  commands: EntryCommands;
  onMoved(entryId: string): void;
  onClose(): void;
}

export function RowMenu({entry, commands, onMoved, onClose}: RowMenuProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const runWrite = useWrite();
  const neighbors = useRead(readDayNeighbors, entry).data;

  function buildMoveItem(direction: MoveDirection): ListRowProps {
    return {
      icon: `arrow-${direction}`,
      title: t(`ledger.row.${direction}`),
      value: t('ledger.row.moveHint', {date: formatShortDate(entry.date)}),
      disabled: !neighbors?.[direction],
      onPress: () =>
        runWrite(async context => {
          await moveEntry(context, entry.id, direction);
          onMoved(entry.id);
        }),
    };
  }

  return (
    <MenuSheet
      title={entry.description}
      onClose={onClose}
      items={[
        {
          icon: 'pencil-outline',
          title: t('ledger.row.edit'),
          onPress: () => commands.openEditor({mode: 'edit', entry}),
        },
        {
          icon: 'content-copy',
          title: t('common.duplicate'),
          onPress: () => commands.openEditor({mode: 'duplicate', entry}),
        },
        buildMoveItem('up'),
        buildMoveItem('down'),
        {
          icon: 'trash-can-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: () => commands.deleteEntry(entry),
        },
      ]}
    />
  );
}
