export { useMyJob } from "./useMyJob";
