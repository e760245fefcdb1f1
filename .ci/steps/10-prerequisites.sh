# Installs whichever of Chromium, Java, the Firebase CLI, SeaweedFS, ruff and mypy is missing.
if ! command -v micromamba >/dev/null; then
  echo 'micromamba is missing: it installs SeaweedFS, ruff and mypy from conda-forge.' >&2
  exit 1
fi

packages=()
command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
command -v java >/dev/null || packages+=(default-jre-headless)

if ((${#packages[@]})); then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq -y --no-install-recommends "${packages[@]}"
fi

command -v firebase >/dev/null || npm install --global firebase-tools@14.27.0

# The model's checkers and light libraries, at the versions that it is trained with.
tools=(seaweedfs=4.18 $(grep -oE '\b(python|numpy|pillow|ruff|mypy)=.*' model/environment.yml))

if [[ $(cat "$CI_TOOLS/installed" 2>/dev/null) != "${tools[*]}" ]]; then
  rm -rf "$CI_TOOLS"
  micromamba create --yes --quiet --prefix "$CI_TOOLS" --override-channels -c conda-forge "${tools[@]}"
  echo "${tools[*]}" >"$CI_TOOLS/installed"
fi
