export * from "./tables/accounts";
export * from "./tables/catalogue";
export * from "./tables/installation";
export * from "./tables/market";
export * from "./tables/money";
export * from "./tables/notices";
export * from "./tables/operator";
export * from "./tables/payments";
