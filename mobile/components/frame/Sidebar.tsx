import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { openTab } from "@/lib/navigation/destinations";
import { MAIN_TABS, MORE_PLACES } from "@/lib/navigation/places";
import { themedStyles } from "@/lib/theme/styles";
import { SIZE, SPACE } from "@/lib/theme/tokens";

const ENTRIES = [
  ...MAIN_TABS.map((place) => ({ ...place, open: () => openTab(place.path) })),
  ...MORE_PLACES.map((place) => ({
    ...place,
    open: () => (router.canDismiss() ? router.replace(place.path) : router.push(place.path)),
  })),
];

export function Sidebar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pathname = usePathname();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={[styles.brand, { paddingTop: top, minHeight: top + SIZE.header }]}>
        <AppText variant="total" tone="onBar">
          {t("common.appName")}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.entries}>
        {ENTRIES.map(({ path, name, icon, open }) => {
          const isCurrent = path === pathname;
          const label = t(`common.places.${name}`);
          return (
            <Tappable
              key={path}
              role="link"
              label={label}
              aria-current={isCurrent && "page"}
              onPress={open}
              style={[styles.entry, isCurrent && styles.current]}
            >
              <Icon name={`${icon}-outline`} tone={isCurrent ? "goldText" : "icon"} />
              <AppText variant={isCurrent ? "strong" : "value"} tone={isCurrent ? "goldText" : "text"}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sidebar: { width: SIZE.sidebar, backgroundColor: palette.card, borderRightWidth: 1, borderColor: palette.border },
  brand: {
    justifyContent: "center",
    paddingHorizontal: 18,
    backgroundColor: palette.bar,
    borderBottomWidth: 1,
    borderColor: palette.barBorder,
  },
  entries: { padding: 6 },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  current: { backgroundColor: palette.tint },
}));
