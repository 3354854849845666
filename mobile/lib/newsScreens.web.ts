import { later } from "./components/later";

const load = () => import("./newsScreens.ts");

export const Article = later(async () => (await load()).Article);
export const NewsList = later(async () => (await load()).NewsList);
