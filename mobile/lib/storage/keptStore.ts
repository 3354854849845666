/** @deprecated Import from `persistedStore`. */
export {
  persistedStore as keptStore,
  type PersistedStore as KeptStore,
} from "./persistedStore";
