import eslint from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

export default defineConfig(globalIgnores(["dist"]), {
  files: ["**/*.ts"],
  extends: [eslint.configs.recommended, typescriptEslint.configs.recommendedTypeChecked],
  languageOptions: {
    parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
  },
  rules: {
    "@typescript-eslint/consistent-type-definitions": ["error", "type"],
    // Vitest requires the object pattern even in a fixture that has no dependency.
    "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
  },
});
