// One file, so that the web app fetches them as one script.
export { StatusPill } from "../../syncStatus";
export { NextMatch } from "./NextMatch";
export { Notices } from "./Notices";
export { OnTheField } from "./OnTheField";
export { OurRank } from "./OurFigures";
