import type { Category } from "@tracker/core/categories/catalogue";
import { router } from "expo-router";

export const openCategory = ({ id }: Category) => router.push({ pathname: "/category/[id]", params: { id } });
