#!/bin/sh
# Runs a TypeScript file of this checkout, after getting Node and the packages if they are missing.
set -e
node_home="$PWD/.cache/node"
. scripts/find-node.sh
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

installed=node_modules/.package-lock.json
if [ ! -f $installed ] || [ -n "$(find package-lock.json -newer $installed)" ]; then
  echo "Installing packages (a few minutes, once)…" >&2
  SKIP_PREPARE=1 npm install --no-save --include=dev --no-audit --no-fund --loglevel=error >&2
  touch $installed
fi
exec node "$@"
