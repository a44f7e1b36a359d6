export * from "../../core/test/support/records";
export * from "../../scripts/support/browser-actions";
export * from "./accessibility";
export * from "./fixtures";
export * from "./stored-records";
