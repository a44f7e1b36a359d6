export { MoreScreen as default } from "@/components/frame/MoreScreen";
