#!/bin/sh
# Builds the browser preview into dist/preview, for Playwright.
set -e
rm -rf dist/preview
mkdir -p dist/preview/dev
cp dev/public/* dist/preview
EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npx expo export:embed --platform web --entry-file dev/index.tsx \
  --dev false --minify false --bundle-output dist/preview/dev/index.bundle --assets-dest dist/preview
