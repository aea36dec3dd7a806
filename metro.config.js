const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// RNEUI has an optional require for every icon set, and each one found adds its font to the app.
const UNUSED_ICON_SETS = /@expo[/\\]vector-icons[/\\](?!Ionicons\.)[A-Z]\w*\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SETS].flat();

// NativeWind's default rem is 14 on native. 16 keeps Tailwind's spacing scale at 4 dp a step.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
