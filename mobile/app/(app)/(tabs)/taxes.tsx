import { memo } from "react";
import { TaxesScreen } from "@/components/taxes/TaxesScreen";

export default memo(TaxesScreen);
