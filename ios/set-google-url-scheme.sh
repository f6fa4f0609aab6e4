#!/bin/sh
# An Xcode build phase. Google sign-in returns to the app through a URL scheme
# that is the iOS client id reversed; this adds it to the built Info.plist.
set -eu

client_id=$(plutil -extract google.iosClientId raw -o - "$SRCROOT/../production.config.json")

if [ -n "$client_id" ]; then
  scheme="com.googleusercontent.apps.${client_id%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$scheme\"]}]" \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ "$CONFIGURATION" = Release ]; then
  echo "error: production.config.json is invalid: google.iosClientId is missing. See docs/releasing.md." >&2
  exit 1
fi
