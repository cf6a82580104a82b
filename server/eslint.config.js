import eslint from "@eslint/js";
import { importX } from "eslint-plugin-import-x";
import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const PURE_LAYERS = ["./src/statements", "./src/categorization", "./src/planning", "./src/utils"];
const INFRASTRUCTURE_LAYERS = [
  "./src/providers",
  "./src/http",
  "./src/db",
  "./src/jobs",
  "./src/website",
];

export default defineConfig(
  { ignores: ["dist"] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ["src/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    ignores: ["**/*.test.ts"],
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./dev", "./test"] },
            { target: INFRASTRUCTURE_LAYERS, from: "./src/features" },
            { target: PURE_LAYERS, from: ["./src/features", ...INFRASTRUCTURE_LAYERS] },
          ],
        },
      ],
    },
  },
);
