export { LogbookScreen as default } from "@/components/home-vehicle/LogbookScreen";
