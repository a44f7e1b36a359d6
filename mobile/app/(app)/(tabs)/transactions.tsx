import { memo } from "react";
import { TransactionsScreen } from "@/components/transactions/TransactionsScreen";

export default memo(TransactionsScreen);
