import { memo } from "react";
import { InboxScreen } from "@/components/inbox/InboxScreen";

export default memo(InboxScreen);
