import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { Avatar } from "@/shared/components/Avatar";
import { RowGroup } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Text } from "@/shared/components/Text";
import { useSignOut } from "@/shared/hooks/useSignOut";
import { formatNumber } from "@/utils/numbers";
import { PreferencesCard } from "../components/PreferencesCard";

const TARGET_NAMES = ["kcalTarget", "proteinGTarget", "carbsGTarget", "fatGTarget"] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useProfile();
  const signOut = useSignOut();
  const targetTexts = TARGET_NAMES.flatMap((name) => {
    const target = profile[name];
    return target === null ? [] : t(`settings.targetSummary.${name}`, { value: formatNumber(target) });
  });
  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={profile.displayName}
            subtitle={t("settings.profileSummary", {
              sex: t(`settings.sexOptions.${profile.sex}`),
              birthYear: profile.birthYear,
            })}
            leading={<Avatar name={profile.displayName} isCurrentUser />}
            onPress={() => router.push("/settings/profile")}
          />
          <ListRow
            title={t("settings.dailyTargets")}
            subtitle={targetTexts.join(" · ") || t("settings.noTargets")}
            leading={<IconTile icon="nutrition-outline" />}
            onPress={() => router.push("/settings/targets")}
          />
        </RowGroup>
        <SectionHeader title={t("settings.preferences")} />
        <PreferencesCard />
        <SectionHeader title={t("settings.about")} />
        <RowGroup>
          <ListRow title={t("settings.credits.title")} onPress={() => router.push("/settings/credits")} />
          <ListRow
            title={t("settings.version")}
            trailing={<Text color="onSurfaceVariant">{Constants.expoConfig?.version}</Text>}
          />
        </RowGroup>
        <SectionHeader title={t("settings.account")} />
        <RowGroup>
          <ListRow
            title={t("settings.signOut")}
            trailing={<Icon name="log-out-outline" color="onSurfaceVariant" />}
            onPress={() => void signOut()}
          />
          <ListRow
            title={t("settings.deletion.title")}
            isDestructive
            onPress={() => router.push("/settings/delete-account")}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
