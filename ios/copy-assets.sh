#!/bin/bash
# Xcode runs this through React Native's with-environment.sh, which sets NODE_BINARY.
# The files are git-ignored and vary between clones, so the project cannot list them.
set -euo pipefail
shopt -s nullglob

root="$SRCROOT/.."
bundle="${TARGET_BUILD_DIR:?}/${UNLOCALIZED_RESOURCES_FOLDER_PATH:?}"

if [ "$CONFIGURATION" != Debug ]; then
  PATH="$(dirname "$NODE_BINARY"):$PATH"
  if ! (cd "$root" && npm run -s assets -- --check); then
    echo 'error: A release needs all its assets. Run "npm run assets", then build again.' >&2
    exit 1
  fi
fi

rm -rf "$bundle/files" "$bundle"/adhan_*.caf
mkdir -p "$bundle/files"

if [ -d "$root/assets/files" ]; then
  cp -R "$root/assets/files/." "$bundle/files"
fi

# iOS looks for a notification's sound at the bundle's root.
for clip in "$root"/assets/audio/ios/adhan_*.caf; do
  cp "$clip" "$bundle"
done
