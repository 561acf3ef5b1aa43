// Loads mobile/.env into process.env. Run directly, it prints the settings as JSON for Gradle and
// CocoaPods; with --release, it first requires an HTTPS API address.
const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE_PATH = path.resolve(__dirname, '../.env');

function loadBuildSettings() {
  if (fs.existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    mapsApiKey: process.env.EXPO_PUBLIC_MAPS_API_KEY ?? '',
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
  };
}

if (require.main === module) {
  const settings = loadBuildSettings();
  if (process.argv.includes('--release') && !settings.apiUrl.startsWith('https://')) {
    console.error(`error: EXPO_PUBLIC_API_URL="${settings.apiUrl}", expected an https:// URL`);
    process.exit(1);
  }
  console.log(JSON.stringify(settings));
}

module.exports = { loadBuildSettings };
