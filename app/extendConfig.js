const { readdirSync } = require("node:fs");
const { basename, dirname } = require("node:path");
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android stops AsyncStorage at 6 MB unless told otherwise, which a large wardrobe reaches in a few years. */
const CACHE_MEGABYTES = "64";

const languages = readdirSync(dirname(require.resolve("@penderie/core/locales/en.json")))
  .filter((file) => file.endsWith(".json"))
  .map((file) => basename(file, ".json"));

const permissionsIn = (language) => require(`@penderie/core/locales/${language}.json`).permissions;

const permissionTexts = (language) => {
  const { camera, photos, location } = { ...permissionsIn("en"), ...permissionsIn(language) };
  return {
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    NSLocationWhenInUseUsageDescription: location,
  };
};

const withLanguages = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...permissionTexts("en") } },
  locales: Object.fromEntries(languages.map((language) => [language, { ios: permissionTexts(language) }])),
  plugins: [...config.plugins, ["expo-localization", { supportedLocales: languages, supportsRTL: true }]],
});

const withRoomyCache = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      CACHE_MEGABYTES,
    );
    return gradle;
  });

/** Adds what app.json cannot say. Its asset paths start with ../app so that they also hold from dev/. */
module.exports = (config) => withRoomyCache(withLanguages(config));
