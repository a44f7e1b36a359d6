export { RepeatsScreen as default } from "@/components/entry/RepeatsScreen";
