import { useImperativeHandle, useRef, type Ref, type RefObject } from "react";
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from "react-native";

const ROOM_FOR_AN_ERROR = 72;

/** Keeps the field that is being typed in within sight when the keyboard takes its room. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);
  useImperativeHandle(ref, () => scroller.current as ScrollView);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Platform.OS === "web" || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _w, height) => {
        const y = Math.min(top, top + height + ROOM_FOR_AN_ERROR - layout.height);
        if (y > scrolled.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealField}
    />
  );
}
