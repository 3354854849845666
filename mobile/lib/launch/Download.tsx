// A phone has all of the app's code already.
export { Loading as Download } from "../components/Loading";
