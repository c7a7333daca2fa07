import { useNavigation, type ParamListBase } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { isRunningInExpoGo } from "expo";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";

interface Props {
  style: "light" | "dark";
}

type StackNavigation = NativeStackNavigationProp<ParamListBase>;

function StackStatusBar({ style }: Props) {
  const navigation = useNavigation<StackNavigation>();
  useLayoutEffect(() => {
    // A section of the menu is drawn inside one screen of the stack.
    const stack = navigation.getParent<StackNavigation | undefined>() ?? navigation;
    stack.setOptions({ statusBarStyle: style });
  }, [navigation, style]);
  return null;
}

/**
 * With the scene life cycle, iOS takes the bar's style only from a view controller, so our own
 * build asks the stack. Expo Go is built the other way, and reports an error if the stack is asked.
 */
export const ScreenStatusBar = (props: Props) =>
  Platform.OS === "ios" && !isRunningInExpoGo() ? (
    <StackStatusBar {...props} />
  ) : (
    <StatusBar {...props} />
  );
