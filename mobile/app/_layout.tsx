import "@/lib/i18n";

export { RootFrame as default } from "@/components/frame/RootFrame";
