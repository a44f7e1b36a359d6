export { EditEntryScreen as default } from "@/components/entry/EditEntryScreen";
