// A phone keeps a covered screen laid out, and shows it during the swipe back.
export { Fragment as PausedWhileCovered } from "react";
