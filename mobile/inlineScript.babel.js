const { dirname, resolve } = require("node:path");

/**
 * Replaces `inlineScript("./page.ts")` with that file and its imports as one string, for a WebView
 * to run. Metro caches the result with the calling file, so start it with `--clear` after a change.
 */
module.exports = ({ types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (call.node.callee.name !== "inlineScript") return;
      const { outputFiles } = require("esbuild").buildSync({
        entryPoints: [resolve(dirname(filename), call.node.arguments[0].value)],
        bundle: true,
        minify: true,
        target: ["safari16.4", "chrome110"],
        write: false,
        logLevel: "error",
      });
      call.replaceWith(types.stringLiteral(outputFiles[0].text));
    },
  },
});
