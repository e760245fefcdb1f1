# Uses the functions as a deploy uploads them, installed alone, with their real clients.
npm run -s build:functions
PATH="$PATH:$CI_TOOLS/bin" npx tsx dev/release/tryFunctions.ts
