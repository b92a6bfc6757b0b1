import { openBrowserAsync } from "expo-web-browser";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { ListRow } from "@/shared/components/ListRow";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Text } from "@/shared/components/Text";

const CREDIT_GROUPS = [
  {
    name: "food",
    sources: [
      { name: "usda", url: "https://fdc.nal.usda.gov" },
      { name: "openFoodFacts", url: "https://world.openfoodfacts.org/data" },
      { name: "menuStat", url: "https://www.menustat.org" },
    ],
  },
  {
    name: "design",
    sources: [
      { name: "font", url: "https://github.com/jpt/barlow" },
      { name: "icons", url: "https://ionic.io/ionicons" },
    ],
  },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.credits.title")}>
      <ScrollContent>
        {CREDIT_GROUPS.map((group) => (
          <Fragment key={group.name}>
            <SectionHeader title={t(`settings.credits.groups.${group.name}`)} />
            <RowGroup>
              {group.sources.map(({ name, url }) => (
                <ListRow
                  key={name}
                  title={t(`settings.credits.sources.${name}.title`)}
                  subtitle={
                    <Text variant="caption" color="onSurfaceVariant">
                      {t(`settings.credits.sources.${name}.notice`)}
                    </Text>
                  }
                  trailing={<Icon name="open-outline" size={18} color="onSurfaceVariant" />}
                  onPress={() => void openBrowserAsync(url)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
