import type { ReactElement, ReactNode } from "react";
import { RowGroup } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { ListRow } from "@/shared/components/ListRow";

interface ExpandableGroupProps {
  title: string;
  summary: string;
  leading?: ReactNode;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** A card with one row, which shows and hides `children` below it. */
export function ExpandableGroup({
  title,
  summary,
  leading,
  isExpanded,
  onChange,
  children,
}: ExpandableGroupProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={summary}
        leading={leading}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="onSurfaceVariant" />
        }
        isExpanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
      />
      {isExpanded && children}
    </RowGroup>
  );
}
