#!/usr/bin/env bash
# Copies the server whose socket is in PREVIOUS_PGHOST into a new cluster. It only reads that server,
# and PGDATA appears only once the copy is verified, so an interrupted run can be repeated.
set -euo pipefail

if [ -f "$PGDATA/PG_VERSION" ]; then
  echo "PGDATA ($PGDATA) already contains a cluster, which was left unchanged." >&2
  exit 1
fi

staging_directory=$PGDATA.partial
socket_directory=$(mktemp -d)
trap 'pg_ctl stop --pgdata="$staging_directory" --mode=immediate &>/dev/null || true' EXIT

# Prints the row count of each table of the application, on the server whose socket is in $1.
count_rows() {
  psql --host="$1" --dbname=vadrouille --no-align --tuples-only --set=ON_ERROR_STOP=1 <<'SQL'
SELECT format('SELECT %2$L, count(*) FROM %1$I.%2$I', schemaname, tablename) FROM pg_tables
WHERE tableowner = 'vadrouille' ORDER BY schemaname, tablename \gexec
SQL
}

expected_counts=$(count_rows "$PREVIOUS_PGHOST")

rm -rf "$staging_directory"
initdb --pgdata="$staging_directory" --username=postgres --auth=trust >/dev/null
pg_ctl start --pgdata="$staging_directory" --log="$socket_directory/postgres.log" \
  --options="-c listen_addresses= -c unix_socket_directories=$socket_directory -c max_wal_size=4GB -c maintenance_work_mem=512MB"

echo 'Copying the roles and the databases'
# The excluded databases have only the image's extensions, and initdb has created the superuser.
pg_dumpall --host="$PREVIOUS_PGHOST" --exclude-database=postgres --exclude-database=template_postgis |
  sed '0,/^CREATE ROLE postgres;$/{//d}' |
  psql --host="$socket_directory" --quiet --set=ON_ERROR_STOP=1 >/dev/null

actual_counts=$(count_rows "$socket_directory")
if ! diff <(echo "$expected_counts") <(echo "$actual_counts") >&2; then
  echo 'The row counts above differ, so the copy is not used.' >&2
  exit 1
fi
vacuumdb --host="$socket_directory" --all --analyze --quiet
pg_ctl stop --pgdata="$staging_directory" --timeout=3600

cp "$PREVIOUS_PGDATA"/{pg_hba.conf,postgresql.auto.conf} "$staging_directory"
mv --no-target-directory "$staging_directory" "$PGDATA"
echo "Upgraded: $(wc -l <<<"$actual_counts") tables have the same row counts."
