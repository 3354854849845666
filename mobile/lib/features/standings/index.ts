export { PostedOrder } from "./ui/PostedOrder";
export { Standings } from "./ui/Standings";
