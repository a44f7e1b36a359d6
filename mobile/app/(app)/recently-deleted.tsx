export { RecentlyDeletedScreen as default } from "@/components/entry/RecentlyDeletedScreen";
