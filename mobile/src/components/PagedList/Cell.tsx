import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** A browser may report a cell's size after the list has shrunk past it, and FlashList then throws. */
export function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return <View {...props} onLayout={(event) => isMounted.current && onLayout?.(event)} />;
}
