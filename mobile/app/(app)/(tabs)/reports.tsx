import { memo } from "react";
import { ReportsScreen } from "@/components/reports/ReportsScreen";

export default memo(ReportsScreen);
