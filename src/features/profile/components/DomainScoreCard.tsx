import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { DomainFitness } from "@/services/api/generated";
import { HorizontalBar } from "@/shared/charts/HorizontalBar";
import { Card } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MAX_FITNESS_LEVEL } from "@/shared/training/FitnessLevelRing";
import { DOMAIN_GROUP_COLORS, type DomainGroupName } from "../helpers/domainGroups";

interface DomainScoreCardProps {
  domainFitness: DomainFitness;
  groupName: DomainGroupName;
}

export function DomainScoreCard({
  domainFitness: { domain, score },
  groupName,
}: DomainScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const group = t(`training.sexGroup.${useProfile().sex}`);
  const color = DOMAIN_GROUP_COLORS[groupName];
  return (
    <Card>
      <Row gap="sm" justify="space-between" align="baseline" isWrapping>
        <Figure
          variant="scoreLarge"
          value={String(score ?? "—")}
          unit={`/ ${MAX_FITNESS_LEVEL}`}
          color={score === null ? "onSurfaceVariant" : "onSurface"}
        />
        <Text variant="label" color={color}>
          {t(`profile.domain.standings.${groupName}`)}
        </Text>
      </Row>
      <HorizontalBar value={score} maxValue={MAX_FITNESS_LEVEL} color={color} />
      <Column gap="xs">
        <Text>{t(`profile.domain.descriptions.${domain}`)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t(score === null ? "profile.domain.unscoredExplanation" : "profile.domain.scoreExplanation", {
            group,
          })}
        </Text>
      </Column>
    </Card>
  );
}
