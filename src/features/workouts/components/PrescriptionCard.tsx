import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Prescription, Workout } from "@/services/api/generated";
import { Card } from "@/shared/components/Card";
import { Column, Row } from "@/shared/components/Stack";
import { Tag } from "@/shared/components/Tag";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { formatDuration } from "@/utils/duration";
import { getDurationBand } from "../helpers/durationBand";

function PrescriptionLine({ line: { text, rx } }: { line: Prescription["lines"][number] }): ReactElement {
  const { t } = useTranslation();
  const { sex, units } = useProfile();
  const otherSex = sex === "female" ? "male" : "female";
  const ownValue = rx?.[sex][units];
  const otherValue = rx?.[otherSex][units];
  return (
    <Row accessible isWrapping align="baseline" style={{ columnGap: spacing.sm }}>
      <Text>{text}</Text>
      {ownValue ? <Text variant="rowTitle">{ownValue}</Text> : null}
      {otherValue !== ownValue && (
        <Text variant="caption" color="onSurfaceVariant">
          {t("workouts.otherRx", { value: otherValue, group: t(`training.sexGroup.${otherSex}`) })}
        </Text>
      )}
    </Row>
  );
}

function WorkoutContent({ workout }: { workout: Workout }): ReactElement {
  const { prescription, description, movements } = workout;
  if (prescription) {
    return (
      <Column gap="xs">
        <Text variant="score">{prescription.scheme}</Text>
        {prescription.lines.map((line, index) => (
          <PrescriptionLine key={index} line={line} />
        ))}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {description !== "" && <Text selectable>{description}</Text>}
      {movements.length > 0 && (
        <Text
          variant={description === "" ? "body" : "caption"}
          color={description === "" ? "onSurface" : "onSurfaceVariant"}
        >
          {movements.join(description === "" ? "\n" : " · ")}
        </Text>
      )}
    </Column>
  );
}

/** What to do, with the user's own Rx values. Renders nothing for a workout that has only a name. */
export function PrescriptionCard({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const durationBand = getDurationBand(workout);
  const hasContent =
    workout.prescription !== null || workout.description !== "" || workout.movements.length > 0;
  const lengthTag =
    workout.timeCapS === null
      ? durationBand && t(`workouts.durationBand.${durationBand}`)
      : t("workouts.timeCap", { time: formatDuration(workout.timeCapS) });
  const tags = [
    ...workout.domains.map((domain) => t(`training.domain.${domain}`)),
    ...(lengthTag ? [lengthTag] : []),
  ];
  if (!hasContent && tags.length === 0) {
    return null;
  }
  return (
    <Card>
      {hasContent && <WorkoutContent workout={workout} />}
      {tags.length > 0 && (
        <Row isWrapping gap="xs">
          {tags.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      )}
    </Card>
  );
}
