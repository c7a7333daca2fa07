// The part of the index that the web app's first screens use, none of which imports zod. Metro
// loads all that an index names, so those screens import this one.

export * from "./errors/codes";
export * from "./errors/refusal";
export * from "./input/pasted-link";
export * from "./language";
export * from "./links";
export * from "./look/dates";
export * from "./look/map-geometry";
export * from "./look/map-labels";
export * from "./look/tokens";
export * from "./protocol";
export * from "./rules/delivery";
export * from "./rules/events";
export * from "./rules/listings";
export * from "./rules/money";
export * from "./rules/orders";
export * from "./rules/search";
export * from "./rules/time";
export * from "./story/situation";

export type * from "./schemas/accounts";
export type * from "./schemas/catalogue";
export type * from "./schemas/envelopes";
export type * from "./schemas/legal";
export type * from "./schemas/listings";
export type * from "./schemas/notices";
export type * from "./schemas/orders";
