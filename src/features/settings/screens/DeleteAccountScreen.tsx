import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteAccount } from "@/services/api/account";
import type { SquadSummary } from "@/services/api/generated";
import { useSquads } from "@/services/api/squads";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { Banner } from "@/shared/components/Banner";
import { Button } from "@/shared/components/Button";
import { Card } from "@/shared/components/Card";
import { Footer } from "@/shared/components/Footer";
import { Icon } from "@/shared/components/Icon";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { getErrorText } from "@/shared/errorText";
import { OwnedSquads } from "../components/OwnedSquads";

const DELETED_DATA = [
  { name: "profile", icon: "person-outline" },
  { name: "training", icon: "stopwatch-outline" },
  { name: "health", icon: "nutrition-outline" },
  { name: "squads", icon: "people-outline" },
  { name: "device", icon: "phone-portrait-outline" },
] as const;

function filterOwnedSquads(squads: SquadSummary[] = []): SquadSummary[] {
  return squads.filter((squad) => squad.role === "owner");
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useDeviceServices();
  const squadsQuery = useSquads();
  const deleteMutation = useDeleteAccount();
  const ownedSquads = filterOwnedSquads(squadsQuery.data);

  // The squads are fetched again first, because the user may have become an owner since the list was cached.
  async function confirmDeletion(): Promise<void> {
    const { data: squads } = await squadsQuery.refetch({ throwOnError: true });
    const squadNames = filterOwnedSquads(squads).map((squad) => `“${squad.name}”`);
    const isConfirmed = await requestConfirmation({
      title: t("settings.deletion.confirmTitle"),
      message: t("settings.deletion.confirmMessage", {
        count: squadNames.length,
        squads: squadNames.join(", "),
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutateAsync();
    }
  }
  const submitMutation = useMutation({ mutationFn: confirmDeletion, retry: false });

  return (
    <Screen title={t("settings.deletion.title")}>
      <ScrollContent>
        <Text color="onSurfaceVariant">{t("settings.deletion.introduction")}</Text>
        <SectionHeader title={t("settings.deletion.deletedHeading")} />
        <Card>
          {DELETED_DATA.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon name={icon} color="danger" />
              <Column isFlexible>
                <Text>{t(`settings.deletion.deletedData.${name}`)}</Text>
              </Column>
            </Row>
          ))}
        </Card>
        {ownedSquads.length > 0 && <OwnedSquads squads={ownedSquads} />}
        <SectionHeader title={t("settings.deletion.retainedHeading")} />
        <Card>
          <Text>{t("settings.deletion.retainedData")}</Text>
        </Card>
      </ScrollContent>
      <Footer>
        {submitMutation.error && <Banner message={getErrorText(submitMutation.error)} />}
        <Button
          variant="destructive"
          label={t("settings.deletion.submit")}
          isLoading={submitMutation.isPending}
          onPress={() => submitMutation.mutate()}
        />
      </Footer>
    </Screen>
  );
}
