/**
 * expo-router requires react-native-web's index, which runs every component in it at launch.
 * This turns each of its re-exports into a getter, as React Native's own index has them.
 */
module.exports = ({ template }) => ({
  visitor: {
    ExportNamedDeclaration(statement, { filename }) {
      if (!/react-native-web[\\/]dist[\\/]index\.js$/.test(filename)) return;
      const { specifiers, source } = statement.node;
      statement.replaceWith(
        template.statement.ast(
          `Object.defineProperty(exports, "${specifiers[0].exported.name}", {
            enumerable: true,
            get: () => require("${source.value}").default,
          });`,
        ),
      );
    },
  },
});
