# Builds what ships, and checks that nothing meant for development is in it.
out=build/release
mkdir -p "$out"

case "$(uname -sm)" in
  Darwin*) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  'Linux x86_64') hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
  *) hermesc= ;;
esac

for platform in android ios; do
  npx react-native bundle --platform "$platform" --entry-file index.js \
    --dev false --minify false --max-workers 2 \
    --bundle-output "$out/$platform.js" --sourcemap-output "$out/$platform.js.map"
  if [[ $hermesc ]]; then
    "$hermesc" -O -w -emit-binary -output-source-map -out "$out/$platform.hbc" "$out/$platform.js"
    echo "$platform: $(wc -c <"$out/$platform.hbc") bytes of bytecode"
  else
    echo "hermesc has no build for $(uname -sm), so the $platform bundle is not compiled."
  fi
done

npm run -s build:functions
npx tsx dev/release/check.ts "$out/android.js.map" "$out/ios.js.map" functions/lib/index.js.map
