import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Card } from "../Card";

/** The white sheet of a dark screen, which reaches down to its foot. */
export function Sheet({ children }: { children: ReactNode }) {
  return <Card style={styles.sheet}>{children}</Card>;
}

const styles = StyleSheet.create({ sheet: { flexGrow: 1, gap: spacing.lg } });
