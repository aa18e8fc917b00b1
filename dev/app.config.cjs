const { expo } = require("../app/app.json");

// Plugins and icons belong to the native project, which is built from app/.
const { name, slug, scheme, version, orientation, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  backgroundColor,
  platforms: [...expo.platforms, "web"],
  web: { favicon: "../app/assets/icon.png" },
};
