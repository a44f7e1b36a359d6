import { Stack } from "expo-router";
import { Platform, StyleSheet, View } from "react-native";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { BackgroundWork } from "./BackgroundWork";
import { screenLayout } from "./screen-layout";
import { Sidebar } from "./Sidebar";

// A browser lays out nothing under an ordinary page. A list there would draw all its rows, and again on the way back.
const PAGE_OPTIONS = { headerShown: false, presentation: Platform.OS === "web" ? "transparentModal" : "card" } as const;

/** Everything that a signed-in user with a business sees. */
export function AppFrame() {
  const isWide = useIsWide();
  return (
    <View style={styles.frame}>
      <BackgroundWork />
      {isWide && <Sidebar />}
      <View style={styles.screens}>
        <Stack screenLayout={screenLayout} screenOptions={PAGE_OPTIONS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
});
