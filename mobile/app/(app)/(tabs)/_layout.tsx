export { MainTabs as default } from "@/components/frame/MainTabs";
