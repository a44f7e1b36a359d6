export { PeriodScreen as default } from "@/components/taxes/PeriodScreen";
