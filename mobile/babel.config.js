const { join } = require("node:path");

const ourCode = ["app", "entry", "lib", "../rules/src"].map((folder) =>
  join(__dirname, folder),
);

module.exports = (api) => {
  const webRelease = api.caller(
    (caller) => caller?.platform === "web" && !caller.isDev,
  );
  return {
    presets: ["babel-preset-expo"],
    plugins: ["./inlineIcons.babel.js", "./inlineScript.babel.js"],
    overrides: [
      {
        test: (file) => ourCode.some((folder) => file?.startsWith(folder)),
        plugins: [
          webRelease && "./bundling/importByName.babel.js",
          // Jest can't run import().
          api.env("test") && "@babel/plugin-transform-dynamic-import",
        ].filter(Boolean),
      },
    ],
  };
};
