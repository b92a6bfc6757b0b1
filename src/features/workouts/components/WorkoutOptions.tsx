import { t } from "i18next";
import { type ReactElement, useState } from "react";
import { type Control, type FieldPathValue, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { Domain } from "@/services/api/generated";
import { zDomain, zRepUnit } from "@/services/api/generated/zod.gen";
import { RowGroup } from "@/shared/components/Card";
import { Chip } from "@/shared/components/Chip";
import { ChipGroup } from "@/shared/components/ChipGroup";
import { Field } from "@/shared/components/Field";
import { Icon } from "@/shared/components/Icon";
import { ListRow } from "@/shared/components/ListRow";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { spacing } from "@/shared/theme/tokens";
import { formatDuration } from "@/utils/duration";
import type { WorkoutDraft } from "../helpers/workoutDraft";
import {
  getApplicableFields,
  parseMinutes,
  type WorkoutFields,
  type WorkoutValues,
} from "../helpers/workoutFormSchema";
import { MinutesField } from "./MinutesField";

const MAX_DOMAIN_COUNT = 2;
const TIME_FIELD_NAMES = ["timeCapS", "durationS"] as const;

type TimeFieldName = (typeof TIME_FIELD_NAMES)[number];

function getTimeLabel(name: TimeFieldName, { scoring }: WorkoutValues): string {
  if (name === "timeCapS") {
    return t("editor.timeCap");
  }
  return t(scoring === "time" ? "editor.typicalTime" : "editor.length");
}

function summarizeOptions(values: WorkoutValues): string {
  const timeTexts = TIME_FIELD_NAMES.map((name) => {
    const seconds = parseMinutes(values[name]);
    return seconds ? `${getTimeLabel(name, values)} ${formatDuration(seconds)}` : "";
  });
  const repUnitText = values.repUnit === "reps" ? "" : t(`editor.repUnitOptions.${values.repUnit}`);
  const domainsText = values.domains.map((domain) => t(`training.domain.${domain}`)).join(", ");
  const summary = [...timeTexts, repUnitText, domainsText].filter(Boolean).join(" · ");
  return summary || t(values.scoring === "time" ? "editor.noOptionsForTime" : "editor.noOptions");
}

/** A third domain replaces the first. */
function toggleDomain(domains: Domain[], domain: Domain): Domain[] {
  return domains.includes(domain)
    ? domains.filter((otherDomain) => otherDomain !== domain)
    : [...domains, domain].slice(-MAX_DOMAIN_COUNT);
}

interface WorkoutOptionsProps {
  values: WorkoutValues;
  control: Control<WorkoutDraft, unknown, WorkoutFields>;
  onChange: <Name extends keyof WorkoutDraft>(name: Name, value: FieldPathValue<WorkoutDraft, Name>) => void;
}

/** The fields that most workouts derive from their description, collapsed to a summary. */
export function WorkoutOptions({ values, control, onChange }: WorkoutOptionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isApplicable = getApplicableFields(values);
  const timeFieldNames = TIME_FIELD_NAMES.filter((name) => isApplicable[name]);
  const { errors } = useFormState({ control });
  if (!isExpanded && timeFieldNames.some((name) => errors[name])) {
    setIsExpanded(true);
  }

  return (
    <RowGroup>
      <ListRow
        title={t("editor.moreOptions")}
        subtitle={summarizeOptions(values)}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="onSurfaceVariant" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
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
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.lg } });
