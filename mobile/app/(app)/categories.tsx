export { GuideScreen as default } from "@/components/categories/GuideScreen";
