#!/usr/bin/env bash
# The entry point of the database service. Without this check, an installation that skipped the
# upgrade would start on a new, empty database.
set -euo pipefail

if [ -f "$PREVIOUS_PGDATA/PG_VERSION" ] && [ ! -f "$PGDATA/PG_VERSION" ]; then
  echo "The data is intact, in the volume of PostgreSQL $(<"$PREVIOUS_PGDATA/PG_VERSION"). To upgrade it, run in ops/:
  docker compose down
  docker compose -f compose.upgrade.yaml run --rm upgrade
  docker compose up -d --build" >&2
  exit 1
fi
exec docker-entrypoint.sh "$@"
