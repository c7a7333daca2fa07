import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { commonTexts } from "@/i18n/common";
import { Button } from "../Button";

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {(["Terms", "Privacy"] as const).map((page) => (
        <Button
          key={page}
          variant="link"
          small
          label={commonTexts().screens[page]}
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
