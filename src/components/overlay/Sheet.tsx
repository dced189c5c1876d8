import type {PropsWithChildren, ReactNode} from 'react';
import {useConfirmDiscard} from './ConfirmProvider';
import {Overlay} from './Overlay';
import {SheetPanel} from './SheetPanel';

interface SheetProps {
  title: string;
  /** Shown between the title and the close button. */
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that reaches the edges, such as list rows. */
  isPadded?: boolean;
  /** Dismissing then asks first, and dragging down does not close. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
}

/** A bottom sheet as tall as its content. Open while mounted. */
export function Sheet({
  hasUnsavedChanges = false,
  isPadded = true,
  onClose,
  ...panelProps
}: PropsWithChildren<SheetProps>) {
  const confirmDiscard = useConfirmDiscard();

  async function handleRequestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Overlay label={panelProps.title} onRequestClose={handleRequestClose}>
      <SheetPanel
        {...panelProps}
        isPadded={isPadded}
        canDragToClose={!hasUnsavedChanges}
        onRequestClose={handleRequestClose}
      />
    </Overlay>
  );
}
