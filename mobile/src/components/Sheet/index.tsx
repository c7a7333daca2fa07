import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { spacing } from "@/constants/theme";
import { Card } from "../Card";

/** The white sheet of a dark screen, which reaches down to its foot. */
export function Sheet({ children, style }: { children: ReactNode; style?: ViewStyle }) {
  return <Card style={[styles.sheet, style]}>{children}</Card>;
}

const styles = StyleSheet.create({ sheet: { flexGrow: 1, gap: spacing.lg } });
