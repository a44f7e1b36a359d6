import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { MORE_PLACES } from "@/lib/navigation/places";

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("common.places.more")}>
      <Card>
        {MORE_PLACES.map(({ path, name, icon }) => (
          <ListRow
            key={path}
            icon={`${icon}-outline`}
            title={t(`common.places.${name}`)}
            detail={t(`common.placeDetails.${name}`)}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
    </Screen>
  );
}
