import type { ReactElement, ReactNode } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "@/shared/components/Chip";
import { FieldError } from "@/shared/components/Field";
import { IconButton } from "@/shared/components/IconButton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { size, spacing } from "@/shared/theme/tokens";
import { type ResultFormControl, ScoreInput } from "./ScoreInput";
import { SET_COLUMN_FLEX, SetInput } from "./SetInput";

const COLUMNS = ["setCount", "reps", "load"] as const;

interface LiftFieldsProps {
  control: ResultFormControl;
  loadLabel: string;
  preview: ReactNode;
}

/** One large load with optional sets and reps. A second row turns it into a table, for sets that differ. */
export function LiftFields({ control, loadLabel, preview }: LiftFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "setGroups" });
  const lastGroup = useWatch({ control, name: "setGroups" }).at(-1);
  const errors = useFormState({ control, name: "setGroups" }).errors.setGroups;
  const labels = { setCount: t("results.sets.count"), reps: t("results.sets.reps"), load: loadLabel };

  function appendGroup(): void {
    const reps = lastGroup?.reps ?? "";
    append(
      { setCount: "1", reps, load: lastGroup?.load ?? "" },
      { focusName: `setGroups.${fields.length}.load` },
    );
  }

  const addChip = <Chip icon="add" label={t("results.sets.add")} onPress={appendGroup} />;

  if (fields.length === 1) {
    return (
      <Column key={fields[0]?.id} gap="xs">
        <Row>
          <ScoreInput control={control} name="setGroups.0.load" label={loadLabel} />
        </Row>
        {preview}
        <Row gap="sm" align="flex-end">
          {(["setCount", "reps"] as const).map((column) => (
            <Column key={column} isFlexible gap="xs">
              <Text aria-hidden variant="captionStrong" color="onSurfaceVariant" isCentered>
                {labels[column]}
              </Text>
              <Row>
                <SetInput
                  control={control}
                  index={0}
                  column={column}
                  label={labels[column]}
                  placeholder="–"
                />
              </Row>
            </Column>
          ))}
          {addChip}
        </Row>
        <FieldError message={(errors?.[0]?.setCount ?? errors?.[0]?.reps)?.message} />
      </Column>
    );
  }
  return (
    <Column gap="xs" style={styles.section}>
      <Row aria-hidden gap="xs" style={styles.tableHeader}>
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="captionStrong"
            color="onSurfaceVariant"
            isCentered
            style={{ flex: SET_COLUMN_FLEX[column] }}
          >
            {labels[column]}
          </Text>
        ))}
      </Row>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="xs">
          <Row gap="xs" style={styles.tableRow}>
            {COLUMNS.map((column) => (
              <SetInput
                key={column}
                control={control}
                index={index}
                column={column}
                label={t("results.sets.rowField", { label: labels[column], number: index + 1 })}
                placeholder={column === "setCount" ? "1" : undefined}
              />
            ))}
            <IconButton
              icon="remove-circle-outline"
              color="onSurfaceVariant"
              label={t("results.sets.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <FieldError message={COLUMNS.map((column) => errors?.[index]?.[column]?.message).find(Boolean)} />
        </Column>
      ))}
      <Row>{addChip}</Row>
      {preview}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  tableHeader: { marginRight: size.touchTarget + spacing.xs - spacing.sm },
  tableRow: { marginRight: -spacing.sm },
});
