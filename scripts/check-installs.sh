#!/usr/bin/env bash
# Installs Rollbook outside the checkout in each documented way, and runs the main job in a browser against each.
# It needs the npm registry and takes several minutes. The git installs take the last commit.
set -euo pipefail
cd "$(dirname "$0")/.."
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT

for source in "$scratch/$(npm pack --silent --pack-destination "$scratch")" "git+file://$PWD"; do
  for global in false true; do
    prefix=$(mktemp -d "$scratch/XXXXXX")
    (cd "$prefix" && npm install --loglevel error --global="$global" --prefix "$prefix" "$source")
    [[ $global == true ]] && bin=$prefix/bin || bin=$prefix/node_modules/.bin
    echo "rollbook $("$bin/rollbook" --version) from $source, global: $global"
    TEST_COMMAND=$bin/rollbook npx playwright test main-job --config e2e --workers 1 --project phone
  done
done
