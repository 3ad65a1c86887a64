# Sourced with $node_home set. Puts a recent enough Node first on PATH, fetching one into $node_home if need be.
needed=24

node_is_recent() {
  version=$("$1" --version 2>/dev/null) || return 1
  version=${version#v}
  [ "${version%%.*}" -ge "$needed" ]
}

if ! node_is_recent node; then
  if ! node_is_recent "$node_home/bin/node"; then
    if ! command -v micromamba >/dev/null; then
      echo "Visual Ai Answer needs Node $needed or later, and this machine has $(node --version 2>/dev/null || echo none)." >&2
      echo "Install it from https://nodejs.org, or install micromamba and it is fetched for you." >&2
      exit 1
    fi
    echo "Getting Node $needed with micromamba (once)…" >&2
    micromamba create --yes --quiet --prefix "$node_home" --channel conda-forge "nodejs=$needed" >&2
  fi
  PATH="$node_home/bin:$PATH"
  export PATH
fi

# Without this, glibc keeps some 20 MB that Node frees after it has read the TypeScript.
export MALLOC_TRIM_THRESHOLD_="${MALLOC_TRIM_THRESHOLD_:-131072}"
# From the second start on, no thread then loads the TypeScript stripper, which takes 10 MB in each.
export NODE_COMPILE_CACHE="${NODE_COMPILE_CACHE:-${node_home%/*}/compiled}"
