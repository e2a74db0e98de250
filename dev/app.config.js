const { name, scheme, version, orientation, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug: "lamha-dev",
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  icon: "../assets/icon.png",
  // Expo Go reads right-to-left support from here, since it runs no config plugin.
  extra: { supportsRTL: true },
  web: { output: "single" },
};
