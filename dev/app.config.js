const { expo } = require("@penderie/app/app.json");
const extendConfig = require("@penderie/app/extendConfig");

/** Its own ids let it sit beside the release on one phone. */
module.exports = () =>
  extendConfig({
    ...expo,
    scheme: `${expo.scheme}-dev`,
    platforms: [...expo.platforms, "web"],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
    web: { favicon: expo.icon },
  });
