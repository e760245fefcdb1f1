manifest=../shared/photos/manifest.csv

if [[ -f $manifest ]]; then
  npm run -s model:score -- "$manifest"
else
  echo "The model's score is left out: it needs the photos listed in $manifest."
fi
