import { useFlashListContext } from "@shopify/flash-list";
import { View, type ViewProps } from "react-native";

/** A cell's size may be reported after the list has shrunk past its index, and FlashList then throws. */
export function Cell({ onLayout, index, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  const isInList = () => list?.getRef()?.getLayout(index) !== undefined;
  return <View {...props} onLayout={(event) => isInList() && onLayout?.(event)} />;
}
