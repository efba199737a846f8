module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's migration index imports .sql files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
