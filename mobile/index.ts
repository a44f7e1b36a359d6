import "./lib/zod-settings";
import "expo-router/entry";
