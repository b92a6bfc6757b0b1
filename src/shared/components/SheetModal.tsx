import type { ReactElement } from "react";
import { Modal } from "react-native";
import { Sheet, type SheetProps } from "./Sheet";

/** A sheet for a screen's local state, such as a filter. It is open while it is mounted. */
export function SheetModal(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Sheet {...props} />
    </Modal>
  );
}
