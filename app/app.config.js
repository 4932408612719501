const extendConfig = require("./extendConfig");

module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, "");
  if (!apiUrl?.startsWith("https://")) throw new Error("Set API_URL to the https:// address of your Penderie server.");
  return extendConfig({ ...config, extra: { ...config.extra, apiUrl } });
};
