# Installs whichever of Chromium, Java and the Firebase CLI is missing.
packages=()
command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
command -v java >/dev/null || packages+=(default-jre-headless)

if ((${#packages[@]})); then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq -y --no-install-recommends "${packages[@]}"
fi

command -v firebase >/dev/null || npm install --global firebase-tools@14.27.0
