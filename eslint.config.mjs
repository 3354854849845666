import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { readdirSync } from "node:fs";

// What each folder of mobile/lib may import.
const layers = {
  device: [],
  storage: ["device"],
  api: ["storage", "device"],
  sync: ["storage", "api"],
  components: ["device"],
  workspace: ["sync", "storage", "api", "device", "components"],
  editing: ["workspace", "sync", "storage", "device", "components"],
};
const features = readdirSync(new URL("mobile/lib/features", import.meta.url));
const doors = features.map((name) => `${name}/index.ts`);
const throughDoors = (target, own) => ({
  target,
  from: "mobile/lib/features",
  except: [...own, ...doors],
  message: "Use a feature through its index.ts.",
});
const panesOnly =
  "A route owns its Screen and navigation. A feature reports taps through props.";
const zones = [
  ...Object.entries(layers).map(([folder, allowed]) => ({
    target: `mobile/lib/${folder}`,
    from: "mobile/lib",
    except: [folder, "colors.ts", ...allowed],
    message:
      "Imports run features → editing → workspace → sync → storage, api → device.",
  })),
  ...features.map((name) =>
    throughDoors(`mobile/lib/features/${name}`, [name]),
  ),
  throughDoors("mobile/app", []),
  {
    target: "mobile/lib/features",
    from: ["mobile/lib/components/Screen.tsx", "mobile/lib/device/goBack.ts"],
    message: panesOnly,
  },
];
const tests = ["**/*.test.{ts,tsx}", "**/test/**/*.{js,ts,tsx}"];
const notInHermes = [
  "toSorted",
  "groupBy",
  "fromAsync",
  "transfer",
  "toBase64",
  "fromBase64",
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "formatRange",
  "supportedValuesOf",
];
const globalsNotInHermes = [
  "crypto",
  "FinalizationRegistry",
  "Iterator",
  "Temporal",
  "WebAssembly",
  "Worker",
  "MessageChannel",
  "BroadcastChannel",
  "document",
  "location",
  "localStorage",
  "indexedDB",
];
const iteratorHelpers = {
  selector:
    "CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/] > MemberExpression > CallExpression:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name='matchAll'])",
  message:
    "Hermes's iterators have no such methods. Spread it into an array first.",
};

const wholeIndexes = [
  {
    name: "date-fns",
    message: "Import by function: the bundler keeps all of an index.",
  },
  {
    name: "@toolbox/rules",
    message: "Import by folder, so that a screen loads only what it uses.",
  },
];

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "mobile/android",
    "mobile/ios",
    "test-results",
  ]),
  expo,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    settings: { react: { version: "19" } },
    rules: {
      // tsc and the bundlers check these, and far faster.
      "import/namespace": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  // Jest's stand-ins and route maps are written with require.
  { files: tests, rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{mobile,rules,server}/**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...zones,
            { target: "mobile/lib", from: "mobile/app" },
            { target: ["rules", "server"], from: "mobile" },
            { target: ["rules", "mobile"], from: "server" },
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/**/*.{ts,tsx}", "rules/src/**/*.ts"],
    ignores: tests,
    rules: {
      "no-restricted-properties": [
        "error",
        ...notInHermes.map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
      ],
      "no-restricted-imports": ["error", { paths: wholeIndexes }],
      "no-restricted-syntax": ["error", iteratorHelpers],
    },
  },
  {
    files: ["mobile/**/*.{ts,tsx}", "rules/src/**/*.ts"],
    ignores: [...tests, "**/*.web.*"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...globalsNotInHermes.map((name) => ({
          name,
          message: "A phone lacks it. Use it in a .web file.",
        })),
      ],
    },
  },
  {
    files: ["mobile/lib/features/**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: wholeIndexes,
          patterns: [{ group: ["expo-router"], message: panesOnly }],
        },
      ],
    },
  },
  {
    files: ["mobile/**/*.tsx"],
    ignores: tests,
    rules: {
      "no-restricted-syntax": [
        "error",
        iteratorHelpers,
        {
          selector: String.raw`:matches(JSXFragment, JSXElement[openingElement.name.name!=/Txt|Text$/]) > :matches(JSXText[value=/[^\s]|^ +$/], JSXExpressionContainer[expression.type=/Literal$/][expression.raw!="null"])`,
          message: "A phone can't draw text outside Txt, not even a space.",
        },
        {
          selector:
            "ObjectExpression:has(> Property[key.name='aspectRatio']) > Property[key.name=/^max(Width|Height)$/]",
          message:
            "A phone applies aspectRatio before this limit. Put the limit on a parent.",
        },
      ],
    },
  },
  {
    files: ["rules/src/**/*.ts"],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["node:*", "react*", "expo", "expo-*"] },
      ],
      "no-restricted-syntax": [
        "error",
        iteratorHelpers,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Rules are handed the time.",
        },
      ],
    },
  },
]);
