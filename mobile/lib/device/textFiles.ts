export { shareFile as shareText } from "./files";
