module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: ["./inlineIcons.babel.js", "./inlineScript.babel.js"],
  };
};
