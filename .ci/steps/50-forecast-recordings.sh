recordings=../shared/data/forecasts

if [[ -d $recordings ]]; then
  npx tsx dev/forecasts/checkRecordings.ts "$recordings"
else
  echo "The forecast client's check is left out: it needs the recordings in $recordings."
fi
