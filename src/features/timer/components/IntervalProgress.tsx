import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/shared/components/Card";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { formatDuration } from "@/utils/duration";
import type { TimerSettings } from "../helpers/timerSettings";
import { getSchedule, getTotalSeconds, type TimerStatus } from "../helpers/timerStatus";

/** The current round of an EMOM or of intervals, and the time until their end. */
export function IntervalProgress({
  settings,
  status,
}: {
  settings: TimerSettings;
  status: TimerStatus;
}): ReactElement {
  const { t } = useTranslation();
  const figures = [
    { label: t("timer.round"), value: `${status.roundNumber}/${getSchedule(settings).roundCount}` },
    {
      label: t("timer.totalLeft"),
      value: formatDuration(getTotalSeconds(settings) - Math.max(status.elapsedS, 0)),
    },
  ];
  return (
    <Card>
      <Row>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible isFlexible align="center">
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
            <Text variant="scoreLarge" allowFontScaling={false}>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
