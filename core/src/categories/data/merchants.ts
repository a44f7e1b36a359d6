import { FOOD } from "./food";
import { SELLS_EVERYTHING } from "./personal";
import type { NameTable } from "./table";
import { TRAVEL } from "./travel";
import { UTILITIES } from "./utilities";
import { VEHICLE } from "./vehicle";
import { WORK } from "./work";

export const MERCHANT_TABLES: readonly NameTable[] = [FOOD, VEHICLE, TRAVEL, UTILITIES, WORK, SELLS_EVERYTHING];
