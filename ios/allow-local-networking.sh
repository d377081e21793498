#!/bin/sh
# Xcode build phase. Lets debug builds reach Metro and the development server over HTTP.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to the development servers on your computer.' "$info_plist"
fi
