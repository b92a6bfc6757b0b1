import type { ReactElement } from "react";
import { Modal } from "react-native";
import { Sheet, type SheetProps } from "./Sheet";

interface SheetModalProps extends SheetProps {
  /** Focus an input here. On Android, `autoFocus` runs before the modal's window can show a keyboard. */
  onShow?: () => void;
}

/** A sheet for a screen's local state, such as a filter. It is open while it is mounted. */
export function SheetModal({ onShow, ...props }: SheetModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onShow={onShow}
      onRequestClose={props.onClose}
    >
      <Sheet {...props} />
    </Modal>
  );
}
