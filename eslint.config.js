const { readdirSync } = require("node:fs");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const layerZones = [
  { target: ["./src", "./index.tsx"], from: ["./dev", "./test", "./server"] },
  { target: "./src/features", from: "./src/navigation" },
  { target: "./src/shared", from: ["./src/features", "./src/navigation"] },
  {
    target: ["./src/services", "./src/constants"],
    from: ["./src/shared", "./src/features", "./src/navigation"],
  },
];

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((name) => ({
  target: [
    "./src/navigation",
    "./src/App.tsx",
    ...featureNames.filter((other) => other !== name).map((other) => `./src/features/${other}`),
  ],
  from: `./src/features/${name}`,
  except: ["./index.ts"],
  message: `Import from "@/features/${name}".`,
}));

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "src/services/api/schema.d.ts"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones] }],
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator"],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "RelativeTimeFormat", "PluralRules", "ListFormat"].map(
          (property) => ({ property, message: "Hermes lacks it." }),
        ),
      ],
    },
  },
]);
