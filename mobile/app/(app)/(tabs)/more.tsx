import { memo } from "react";
import { MoreScreen } from "@/components/frame/MoreScreen";

export default memo(MoreScreen);
