import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DomainFitness, Fitness } from "@/services/api/generated";
import { HorizontalBar } from "@/shared/charts/HorizontalBar";
import { Icon } from "@/shared/components/Icon";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import type { ColorName } from "@/shared/theme/colors";
import { size, spacing } from "@/shared/theme/tokens";
import { MAX_FITNESS_LEVEL } from "@/shared/training/FitnessLevelRing";
import { DOMAIN_GROUP_COLORS, groupDomains } from "../helpers/domainGroups";

function DomainRow({
  domain,
  score,
  color,
}: Pick<DomainFitness, "domain" | "score"> & { color: ColorName }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable onPress={() => router.push(`/domain/${domain}`)} style={styles.row}>
      <Row gap="xs">
        <Text variant="label" style={styles.name}>
          {t(`training.domain.${domain}`)}
        </Text>
        {score === null ? (
          <Text variant="caption" color="onSurfaceVariant" style={styles.missingScore}>
            {t("profile.notEnoughData")}
          </Text>
        ) : (
          <Text variant="scoreSmall">{score}</Text>
        )}
        <Icon name="chevron-forward" size={14} color="outline" />
      </Row>
      <HorizontalBar value={score} maxValue={MAX_FITNESS_LEVEL} color={color} />
    </Touchable>
  );
}

/** The five domain scores as bars, grouped into strengths and weaknesses. */
export function DomainChart({ fitness }: { fitness: Fitness }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.chart}>
      {groupDomains(fitness).map(({ name, domains }) => (
        <Column key={name}>
          <Text role="heading" variant="sectionHeading" color={DOMAIN_GROUP_COLORS[name]}>
            {t(`profile.domainGroups.${name}`)}
          </Text>
          {domains.map(({ domain, score }) => (
            <DomainRow key={domain} domain={domain} score={score} color={DOMAIN_GROUP_COLORS[name]} />
          ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs },
  row: { minHeight: size.touchTarget, justifyContent: "center", gap: spacing.xs },
  name: { flexGrow: 1 },
  missingScore: { flexShrink: 1, textAlign: "right" },
});
