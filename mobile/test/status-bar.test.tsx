import { createDrawerNavigator } from "@react-navigation/drawer";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { StatusBar } from "expo-status-bar";
import { Platform } from "react-native";
import { ScreenStatusBar } from "@/components/ScreenStatusBar";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));
jest.mock("expo-status-bar", () => ({ StatusBar: jest.fn(() => null) }));

const Stack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();

const DarkScreen = () => <ScreenStatusBar style="light" />;
const DarkSection = () => (
  <Drawer.Navigator>
    <Drawer.Screen name="Section" component={DarkScreen} />
  </Drawer.Navigator>
);

test.each([
  ["a screen in our own build", DarkScreen, false],
  ["a section of the menu in our own build", DarkSection, false],
  ["a screen in Expo Go", DarkScreen, true],
])("%s sets the status bar in the one way that its app allows", async (_, screen, isExpoGo) => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
  jest.mocked(StatusBar).mockClear();
  let stackStyle;
  await render(
    <NavigationContainer>
      <Stack.Navigator
        layout={({ children, descriptors }) => {
          stackStyle = Object.values(descriptors)[0].options.statusBarStyle;
          return children;
        }}
      >
        <Stack.Screen name="Screen" component={screen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const appStyle = jest.mocked(StatusBar).mock.lastCall?.[0].style;
  const asksStack = Platform.OS === "ios" && !isExpoGo;
  expect([stackStyle, appStyle]).toEqual(asksStack ? ["light", undefined] : [undefined, "light"]);
});
