export { pageSize, type KeyValue } from "../device/keyValue.types";
