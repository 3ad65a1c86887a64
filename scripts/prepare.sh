#!/bin/sh
# npm's `prepare`: builds the app that the package serves.
set -e
[ -z "$SKIP_PREPARE" ] || exit 0

build() {
  env -u npm_config_global -u npm_config_location -u npm_config_prefix sh scripts/run.sh scripts/build-web.ts
}

# Given --global and a git URL, npm prepares its temporary clone with a second global install. That one discards the
# dependencies of the first and leaves a link to the clone in their place, so a real copy has to be put back.
installed="$npm_config_global_prefix/lib/node_modules/$npm_package_name"
if [ -n "$_PACOTE_NO_PREPARE_" ] && [ -L "$installed" ] && [ "$installed" -ef . ]; then
  # The first may still be unpacking through the link.
  rm -rf "$installed" node_modules
  build
  rm -rf "$installed"
  SKIP_PREPARE=1 npm install --global --install-links --ignore-scripts .
else
  build
fi
