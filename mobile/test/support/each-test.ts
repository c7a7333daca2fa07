import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { format } from "node:util";
import { resetWorld, START } from "./world";

// Timers are fake, so this is the app's time, not a wait: enough for a poll to come round.
configure({ asyncUtilTimeout: 10_000 });

let complaints: string[];

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  resetWorld();
  await AsyncStorage.clear();
  complaints = [];
  console.error = console.warn = (...parts) => void complaints.push(format(...parts));
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  if (complaints.length > 0) throw new Error(`The console has complaints:\n${complaints[0]}`);
});
