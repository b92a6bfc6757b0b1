import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMovements } from "@/services/api/catalogue";
import { Button } from "../components/Button";
import { RowGroup } from "../components/Card";
import { EmptyState } from "../components/EmptyState";
import { Icon } from "../components/Icon";
import { ListStatus } from "../components/ListStatus";
import { SearchField } from "../components/SearchField";
import { SheetModal } from "../components/SheetModal";
import { Column } from "../components/Stack";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { size, spacing } from "../theme/tokens";
import { searchMovements } from "./searchMovements";

interface MovementOptionProps {
  name: string;
  aliases?: string[];
  isMultiple: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function MovementOption({
  name,
  aliases = [],
  isMultiple,
  isSelected,
  onPress,
}: MovementOptionProps): ReactElement {
  return (
    <Touchable
      role={isMultiple ? "checkbox" : "radio"}
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Column isFlexible>
        <Text variant={isSelected ? "rowTitle" : "body"}>{name}</Text>
        {aliases.length > 0 && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {aliases.join(", ")}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name={isMultiple ? "checkmark-circle" : "checkmark"} size={24} />}
      {!isSelected && isMultiple && <Icon name="ellipse-outline" size={24} color="outline" />}
    </Touchable>
  );
}

interface MovementPickerProps {
  title: string;
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
  onClose: () => void;
  /** Stays open and toggles each tapped movement. Otherwise a tap selects one movement, or none, and closes the sheet. */
  isMultiple?: boolean;
}

/** A searchable sheet of the catalogue's movements. It is open while it is mounted. */
export function MovementPicker({
  title,
  selectedNames,
  onChange,
  onClose,
  isMultiple = false,
}: MovementPickerProps): ReactElement {
  const { t } = useTranslation();
  const movementsQuery = useMovements();
  const [query, setQuery] = useState("");
  const movements = searchMovements(movementsQuery.data ?? [], query);

  function selectAndClose(names: string[]): void {
    onChange(names);
    onClose();
  }

  function toggleName(name: string): void {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    onChange(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <SheetModal
      title={title}
      subtitle={
        isMultiple ? t("training.movementPicker.selectedCount", { count: selectedNames.length }) : undefined
      }
      onClose={onClose}
      searchField={
        <SearchField label={t("training.movementPicker.search")} value={query} onChange={setQuery} />
      }
      footer={isMultiple && <Button label={t("common.done")} onPress={onClose} />}
    >
      {movements.length > 0 && (
        <RowGroup>
          {!isMultiple && query === "" && (
            <MovementOption
              name={t("training.movementPicker.all")}
              isMultiple={false}
              isSelected={selectedNames.length === 0}
              onPress={() => selectAndClose([])}
            />
          )}
          {movements.map(({ name, aliases }) => (
            <MovementOption
              key={name}
              name={name}
              aliases={aliases}
              isMultiple={isMultiple}
              isSelected={selectedNames.includes(name)}
              onPress={() => (isMultiple ? toggleName(name) : selectAndClose([name]))}
            />
          ))}
        </RowGroup>
      )}
      <ListStatus
        query={movementsQuery}
        isEmpty={movements.length === 0}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t("training.movementPicker.noMatchTitle")}
            message={t("training.movementPicker.noMatchMessage")}
          />
        }
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
