const { readFileSync } = require("node:fs");

/** The icons are drawn on a grid of 960, so their decimals can't be seen, and are half of their size. */
const rounded = (path) =>
  path
    .replace(/-?(\d*\.\d+|\d+)/g, (number) => ` ${Math.round(number)}`)
    .replace(/(?<=[a-z ]) | +(?=-)/gi, "");

/** Replaces `inlineIcons(["undo"])` with `{ undo: "<path data>" }`, so only the icons in use ship. */
module.exports = ({ types }) => ({
  visitor: {
    CallExpression(call) {
      if (call.node.callee.name !== "inlineIcons") return;
      const paths = call.node.arguments[0].elements.map(({ value: name }) => {
        const file = require.resolve(
          `@material-symbols/svg-500/rounded/${name}.svg`,
        );
        return [
          name,
          rounded(/ d="([^"]+)"/.exec(readFileSync(file, "utf8"))[1]),
        ];
      });
      call.replaceWith(types.valueToNode(Object.fromEntries(paths)));
    },
  },
});
