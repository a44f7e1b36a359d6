import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { openTab, type TabPath } from "@/lib/navigation/destinations";
import { MAIN_TABS, MORE_TAB } from "@/lib/navigation/places";
import { themedStyles } from "@/lib/theme/styles";
import { TYPE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

type Place = (typeof MAIN_TABS)[number] | typeof MORE_TAB;

const PLACES = [...MAIN_TABS, MORE_TAB];

export function BottomTabs({ current, onOpen = openTab }: { current: string; onOpen?: (path: TabPath) => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {PLACES.map((place) => (
        <Tab key={place.path} place={place} selected={place.path === current} onOpen={onOpen} />
      ))}
    </View>
  );
}

function Tab({ place, selected, onOpen }: { place: Place; selected: boolean; onOpen: (path: TabPath) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { path, name, icon } = place;
  const tone = selected ? "goldText" : "secondary";
  const label = t(`common.places.${name}`);
  return (
    <Tappable role="tab" label={label} aria-selected={selected} onPress={() => onOpen(path)} style={styles.tab}>
      {selected && <View style={styles.marker} />}
      <Icon name={selected ? icon : `${icon}-outline`} tone={tone} size={22} />
      <AppText variant="tab" tone={tone} maxFontSizeMultiplier={1.15} style={selected && styles.selectedLabel}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: "row", backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.border },
  tab: { flexGrow: 1, minHeight: 60, minWidth: 58, alignItems: "center", gap: 2 },
  marker: { position: "absolute", top: -1, width: 22, height: 3, backgroundColor: palette.gold },
  selectedLabel: { fontFamily: TYPE.badge.fontFamily },
}));
