const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is loaded at its first use, so a cold start pays only for the screen that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper bundles this 1.3 MB font whenever it is installed, even if it is given other icons.
const MATERIAL_ICONS = /vector-icons\/MaterialCommunityIcons$/;
const OWN_ICONS = require.resolve('./src/config/PaperIcon.js');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, MATERIAL_ICONS.test(name) ? OWN_ICONS : name, platform);

module.exports = config;
