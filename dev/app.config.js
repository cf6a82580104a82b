const rootConfig = JSON.parse(
  JSON.stringify(require("../app.config")).replaceAll("./assets/", "../assets/"),
);

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, "web"],
  web: { bundler: "metro", favicon: "../assets/splash-icon.png" },
  extra: { ...rootConfig.extra, apiPort: process.env.API_PORT ?? "3001" },
};
