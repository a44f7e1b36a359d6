import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "@/lib/hooks/use-is-wide";
import { BackgroundWork } from "./BackgroundWork";
import { pageLayout } from "./screen-layout";
import { Sidebar } from "./Sidebar";

/** Everything that a signed-in user with a business sees. */
export function AppFrame() {
  const isWide = useIsWide();
  return (
    <View style={styles.frame}>
      <BackgroundWork />
      {isWide && <Sidebar />}
      <View style={styles.screens}>
        <Stack screenLayout={pageLayout} screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
});
