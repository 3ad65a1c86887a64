#!/bin/sh
# npm's `prepare`: builds the app that the package serves.
set -e
[ -z "$SKIP_PREPARE" ] || exit 0

# Given --global and a git URL, npm prepares its temporary clone with a second global install, which puts a link to the
# clone in place of the package's folder. Dependencies being unpacked there would be lost, so package.json bundles one:
# npm unpacks a package with a bundle before anything else.
installed="$npm_config_global_prefix/lib/node_modules/$npm_package_name"
if [ -n "$_PACOTE_NO_PREPARE_" ] && [ -L "$installed" ] && [ "$installed" -ef . ]; then
  rm "$installed"
  mkdir "$installed"
fi

unset npm_config_global npm_config_location npm_config_prefix
exec sh scripts/run.sh scripts/build-web.ts
