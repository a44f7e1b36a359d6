import { View, type ViewProps } from "react-native";
import type { ComponentType, Ref } from "react";

export interface CellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** What holds one item of a list. A phone's screen reader follows where views stand, so any order will do. */
export const OrderedCell: ComponentType<CellProps> = View;
