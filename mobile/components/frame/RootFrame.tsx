import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DialogHost } from "@/components/ui/DialogHost";
import { ICON_FONT } from "@/components/ui/Icon";
import { listenForBrowserBack } from "@/components/ui/use-browser-back-guard";
import { clearSharedFiles } from "@/lib/device/share-file";
import { useReminderSchedule } from "@/lib/reminders/use-reminders";
import { useBooksStatus } from "@/lib/store/books";
import { startSession, useSession } from "@/lib/store/session";
import { TYPEFACES } from "@/lib/theme/tokens";
import { Appearance } from "./Appearance";

void SplashScreen.preventAutoHideAsync();
listenForBrowserBack();

/** Leads to sign-in, set-up or the app, whichever the session and the books call for. */
export function RootFrame() {
  const [fontsLoaded, fontError] = useFonts({ ...TYPEFACES, ...ICON_FONT });
  const session = useSession(({ status }) => status);
  const phase = useBooksStatus((status) => status.phase);
  const isSignedIn = session === "signed-in";
  // Routes wait for the cache, so that an address opened directly is not lost to a redirect.
  const isStarting = !(fontsLoaded || fontError) || session === "starting" || (isSignedIn && phase === "opening");

  useEffect(() => void startSession(), []);
  useReminderSchedule();
  // Exported files are not encrypted, so they go at each start and each sign-out.
  useEffect(() => clearSharedFiles(), [isSignedIn]);
  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <Appearance>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Protected guard={isSignedIn && phase === "ready"}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && phase !== "ready"}>
            <Stack.Screen name="(auth)/set-up" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
        </Stack>
        <DialogHost id="root" />
      </Appearance>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
