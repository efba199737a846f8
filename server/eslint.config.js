import eslint from "@eslint/js";
import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

export default defineConfig({
  files: ["**/*.ts"],
  extends: [eslint.configs.recommended, typescriptEslint.configs.recommendedTypeChecked],
  languageOptions: {
    parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
  },
  rules: { "@typescript-eslint/consistent-type-definitions": ["error", "type"] },
});
