export { TaxFormScreen as default } from "@/components/reports/TaxFormScreen";
