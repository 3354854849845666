#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { version } from "../../package.json";
import { addSeasonCommand } from "./commands/addSeason";
import { backup } from "./commands/backup";
import { help } from "./commands/help";
import { resetPasswordCommand } from "./commands/resetPassword";
import { restore } from "./commands/restore";
import { serve } from "./commands/serve";
import { writeWebFolder } from "./commands/webFolder";
import { PlainError, reasonOf } from "./plainError";
import { readSettings } from "./settings";

const seeHelp = "Run robotics-toolbox --help for the commands.";

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        help: { type: "boolean", short: "h" },
        version: { type: "boolean", short: "v" },
        replace: { type: "boolean" },
        "dry-run": { type: "boolean" },
        stdin: { type: "boolean", default: false },
      },
    });
  } catch (error) {
    throw new PlainError(`${reasonOf(error).split(". ")[0]}. ${seeHelp}`);
  }
}

/** Runs the command and returns what it has to say. */
async function run(): Promise<string | void> {
  const { values, positionals } = readArguments();
  const [command = "serve", first, second] = positionals;
  if (values.help || command === "help") return help;
  if (values.version) return version;

  if (values["dry-run"] && command !== "season")
    throw new PlainError("Only season add has --dry-run. Nothing was done.");

  const settings = readSettings(process.env);
  const given = positionals.length - 1;
  const webDir =
    settings.webDir ?? fileURLToPath(new URL("../web", import.meta.url));
  if (command === "serve" && given < 1) return serve({ ...settings, webDir });
  if (command === "web-folder" && first && given <= 2)
    return writeWebFolder(webDir, first, second);
  if (command === "season" && first === "add" && second && given === 2)
    return addSeasonCommand(settings, second, {
      replace: values.replace,
      dryRun: values["dry-run"],
    });
  if (command === "backup" && given <= 1) return backup(settings, first);
  if (command === "restore" && first && given === 1)
    return restore(settings, first);
  if (command === "reset-password" && first && given === 1)
    return resetPasswordCommand(settings, first, values.stdin);
  throw new PlainError(
    `"${positionals.join(" ")}" is not a complete command. ${seeHelp}`,
  );
}

try {
  const said = await run();
  if (said) console.log(said);
} catch (error) {
  console.error(error instanceof PlainError ? error.message : error);
  process.exitCode = 1;
}
