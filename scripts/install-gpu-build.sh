#!/bin/sh
# npm's `postinstall`. node-llama-cpp would bring 630 MB of builds to every x64 Linux machine, so package.json aliases
# them to a build that npm skips there. This fetches those that the machine's own GPU can use.
[ "$(uname -sm)" = "Linux x86_64" ] || exit 0

if [ -z "$INSTALL_GPU" ]; then
  [ ! -e /dev/dri/renderD128 ] || INSTALL_GPU=vulkan
  ! command -v nvidia-smi >/dev/null || INSTALL_GPU=cuda
fi
case "$INSTALL_GPU" in
  # Vulkan serves an NVIDIA card where the CUDA runtime is missing.
  cuda) builds="cuda cuda-ext vulkan" ;;
  vulkan) builds=vulkan ;;
  *) exit 0 ;;
esac

version=$(node -p 'require("./package.json").dependencies["node-llama-cpp"]')
modules=$(node -p 'module.paths.find((folder) => fs.existsSync(`${folder}/node-llama-cpp`))')
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT

fetch() (
  cd "$scratch" && tarball=$(npm pack --silent "$1@$version") && tar -xzf "$tarball" && mv package "$modules/$1"
)

for build in $builds; do
  name="@node-llama-cpp/linux-x64-$build"
  [ -d "$modules/$name" ] || fetch "$name" || echo "$name was not fetched, so the embedded model may use the CPU." >&2
done
