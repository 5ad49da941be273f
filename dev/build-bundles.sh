#!/bin/sh
# Compiles the iOS and Android release bundles to Hermes bytecode in dist/release, and checks them.
set -e
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1
export EXPO_PUBLIC_API_URL="${EXPO_PUBLIC_API_URL:-https://api.example.com}"
npx expo export --platform ios --platform android --source-maps --output-dir dist/release
npx tsx dev/checkBundles.ts dist/release
