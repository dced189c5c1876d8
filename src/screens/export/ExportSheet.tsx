import {Sheet} from '../../components/overlay/Sheet';

export function ExportSheet({
  ledgerId,
  onClose,
}: {
  ledgerId: string;
  onClose(): void;
}) {
  return <Sheet title={ledgerId} onClose={onClose} />;
}
