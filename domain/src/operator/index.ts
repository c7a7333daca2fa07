// A separate entry, so that the app's bundle carries none of the back office.
export * from "./attention";
export * from "./audit";
export * from "./catalogue";
export * from "./clues";
export * from "./files";
export * from "./forms";
export * from "./moderation";
export * from "./money";
export * from "./team";
export * from "./uploads";
