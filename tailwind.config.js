const tokens = require('./src/theme/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toPixels = (size) => `${size}px`;

function mapTokens(group, toValue) {
  return Object.fromEntries(
    Object.entries(group).map(([name, value]) => [toKebabCase(name), toValue(value, name)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './context/**/*.tsx', './src/**/*.{ts,tsx}', '!./**/*.test.*'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeVariables sets these variables for the active colour scheme.
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles give placeholders this colour.
      gray: { 400: 'var(--textMuted)' },
      ...mapTokens(tokens.light, (_, name) => `var(--${name})`),
    },
    fontFamily: tokens.fontFamily,
    fontSize: mapTokens(tokens.fontSize, (sizeAndLineHeight) => sizeAndLineHeight.map(toPixels)),
    extend: {
      borderRadius: mapTokens(tokens.radius, toPixels),
      spacing: { ...mapTokens(tokens.spacing, toPixels), touch: toPixels(tokens.minTouchTarget) },
      maxWidth: {
        readable: toPixels(tokens.layout.readableWidth),
        sheet: toPixels(tokens.layout.sheetWidth),
      },
    },
  },
};
