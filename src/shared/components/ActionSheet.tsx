import type { ReactElement } from "react";
import { RowGroup } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { SheetModal } from "./SheetModal";

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <SheetModal {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            isDestructive={isDestructive}
            leading={<IconTile icon={icon} color={isDestructive ? "danger" : "onSurface"} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </SheetModal>
  );
}
