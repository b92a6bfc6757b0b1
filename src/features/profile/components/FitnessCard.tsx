import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useFitness } from "@/services/api/fitness";
import { zDomain } from "@/services/api/generated/zod.gen";
import { Button } from "@/shared/components/Button";
import { Card } from "@/shared/components/Card";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { FitnessLevelRing } from "@/shared/training/FitnessLevelRing";
import { DomainChart } from "./DomainChart";

function DomainChartSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="xl">
      {zDomain.options.map((domain) => (
        <Column key={domain} gap="sm">
          <Skeleton width="35%" height={14} />
          <Skeleton height={8} />
        </Column>
      ))}
    </Column>
  );
}

export function FitnessCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useProfile();
  const query = useFitness();
  const fitness = query.data;

  function describeFitnessLevel(): string {
    if (!fitness?.missingDomainCount) {
      return t("profile.levelExplanation");
    }
    const hasScore = fitness.domains.some(({ score }) => score !== null);
    return t(hasScore ? "profile.missingDomains" : "profile.firstDomains", {
      count: fitness.missingDomainCount,
    });
  }

  return (
    <Card>
      <Row gap="lg">
        <FitnessLevelRing fitnessLevel={(fitness ?? profile).fitnessLevel} />
        <Column isFlexible gap="xxs">
          <Text variant="screenTitle">{profile.displayName}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeFitnessLevel()}
          </Text>
        </Column>
      </Row>
      {fitness && <DomainChart fitness={fitness} />}
      {query.isPending && <DomainChartSkeleton />}
      {fitness?.fitnessLevel === null && (
        <Button label={t("profile.findBenchmark")} onPress={() => router.push("/workout/pick")} />
      )}
    </Card>
  );
}
