# PyTorch is left out for its size, so mypy takes whatever comes from it on trust.
cd model
"$CI_TOOLS/bin/ruff" format --check .
"$CI_TOOLS/bin/ruff" check .
"$CI_TOOLS/bin/mypy" --ignore-missing-imports --allow-subclassing-any --allow-untyped-decorators \
  --no-warn-return-any --no-warn-unused-ignores
