export { screen, within } from "@testing-library/react-native";
export * from "./app";
export * from "./samples";
export { backend, line, phone, START } from "./world";
