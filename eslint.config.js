const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

// A layer imports only from the layers after it.
const LAYERS = [
  ["routes"],
  ["screens"],
  ["components", "store"],
  ["services"],
  ["database"],
  ["models"],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: "Imports go routes → screens → components and store → services → database → models.",
}));

const platformZone = {
  target: ["./src/*.{ts,tsx}", "./src/!(platform)/**"],
  from: "./src/platform/**",
  message: "Only entry points import platform/. Take the service from the Services object.",
};

const toolingZone = {
  target: ["./src", "./index.ts", "./index.web.ts"],
  from: ["./dev", "./test", "./bench", "./server"],
  message: "Production code does not import dev/, test/, bench/ or server/.",
};

// TypeScript, Node and browsers accept these, but Hermes throws on them.
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatRange" },
  { property: "formatToParts" },
  { property: "throwIfAborted" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Promise", property: "try" },
  { object: "Promise", property: "withResolvers" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Uint8Array", property: "fromHex" },
  { object: "crypto", allowProperties: ["getRandomValues", "randomUUID"] },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Not every phone's runtime has it." }));

const SYNTAX_MISSING_IN_HERMES = [
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object'][property.name!='next']",
    message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
  },
  {
    selector:
      "CallExpression > MemberExpression.callee[property.name=/^(difference|intersection|isDisjointFrom|isSubsetOf|isSupersetOf|symmetricDifference|union)$/][object.name!='z']",
    message: "Do not rely on Set methods in Hermes. Use the array functions of es-toolkit.",
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'][arguments.0][arguments.0.value!='utf-8']",
    message: "Expo's TextDecoder supports only UTF-8.",
  },
];

const TEST_FILES = ["**/*.test.{ts,tsx}"];

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/dist/",
    "output/",
    "{,dev/}ios/",
    "{,dev/}android/",
    "**/.expo/",
    "**/generated/",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  {
    rules: {
      // These parse every imported package, and TypeScript already checks the same.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      eqeqeq: "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // An async method without await is the plain way to implement an asynchronous interface.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index*.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, platformZone, toolingZone] },
      ],
      "max-lines": ["error", 350],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/platform/web/**", ...TEST_FILES],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "__DEV__"],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ...SYNTAX_MISSING_IN_HERMES],
    },
  },
  { files: ["src/translations/**"], rules: { "max-lines": "off" } },
  {
    files: ["src/models/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|axios)", message: "Models have no UI and no I/O." }] },
      ],
    },
  },
  {
    // Jest's asymmetric matchers are typed `any`, and mocked methods are passed unbound to `expect`.
    files: [...TEST_FILES, "test/**/*.{ts,tsx}", "bench/**/*.ts"],
    rules: {
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
      "@typescript-eslint/unbound-method": "off",
    },
  },
]);
