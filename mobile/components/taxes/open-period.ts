import type { FilingPeriod } from "@tracker/core/sales-tax/periods";
import { router } from "expo-router";

export const openPeriod = ({ start }: FilingPeriod) => router.push({ pathname: "/tax-period", params: { day: start } });
