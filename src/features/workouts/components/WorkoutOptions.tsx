import { type ReactElement, useState } from "react";
import { type Control, type FieldPathValue, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { zDomain, zRepUnit } from "@/services/api/generated/zod.gen";
import { Chip } from "@/shared/components/Chip";
import { ChipGroup } from "@/shared/components/ChipGroup";
import { Field } from "@/shared/components/Field";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { spacing } from "@/shared/theme/tokens";
import type { WorkoutDraft } from "../helpers/workoutDraft";
import { getApplicableFields, type WorkoutFields, type WorkoutValues } from "../helpers/workoutFormSchema";
import { getTimeLabel, summarizeOptions, TIME_FIELD_NAMES, toggleDomain } from "../helpers/workoutOptions";
import { ExpandableGroup } from "./ExpandableGroup";
import { MinutesField } from "./MinutesField";

interface WorkoutOptionsProps {
  values: WorkoutValues;
  control: Control<WorkoutDraft, unknown, WorkoutFields>;
  onChange: <Name extends keyof WorkoutDraft>(name: Name, value: FieldPathValue<WorkoutDraft, Name>) => void;
}

/** The fields that most workouts derive from their description, collapsed to a summary. */
export function WorkoutOptions({ values, control, onChange }: WorkoutOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isApplicable = getApplicableFields(values);
  const timeFieldNames = TIME_FIELD_NAMES.filter((name) => isApplicable[name]);
  const { errors } = useFormState({ control });
  if (!isExpanded && timeFieldNames.some((name) => errors[name])) {
    setIsExpanded(true);
  }

  return (
    <ExpandableGroup
      title={t("editor.moreOptions")}
      summary={summarizeOptions(values)}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <Column gap="lg" style={styles.fields}>
        {timeFieldNames.map((name) => (
          <MinutesField
            key={name}
            control={control}
            name={name}
            label={getTimeLabel(name, values)}
            text={values[name]}
          />
        ))}
        {isApplicable.repUnit && (
          <Field label={t("editor.repUnit")}>
            <SegmentedControl
              accessibilityLabel={t("editor.repUnit")}
              options={zRepUnit.options.map((value) => ({
                value,
                label: t(`editor.repUnitOptions.${value}`),
              }))}
              value={values.repUnit}
              onChange={(repUnit) => onChange("repUnit", repUnit)}
            />
          </Field>
        )}
        <Field label={t("editor.domains")} hint={t("editor.domainsHint")}>
          <ChipGroup>
            {zDomain.options.map((domain) => (
              <Chip
                key={domain}
                label={t(`training.domain.${domain}`)}
                isSelected={values.domains.includes(domain)}
                onPress={() => onChange("domains", toggleDomain(values.domains, domain))}
              />
            ))}
          </ChipGroup>
        </Field>
      </Column>
    </ExpandableGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.lg } });
