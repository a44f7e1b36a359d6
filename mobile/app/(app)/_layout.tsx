export { AppFrame as default } from "@/components/frame/AppFrame";

// The tabs lie under any screen that is opened by its address.
export const unstable_settings = { anchor: "(tabs)" };
