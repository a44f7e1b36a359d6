import type { Ref } from "react";
import { View, type ViewProps } from "react-native";

export interface CellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** What holds one item of a list. Only a browser needs the cells put in order. */
export function OrderedCell({ index, ...props }: CellProps) {
  return <View {...props} />;
}
