#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL from Debian's package.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { process.stdout.write(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres_tool pg_ctl stop -m immediate; rm -rf "$folder"' EXIT
postgres_tool initdb -U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync
postgres_tool pg_ctl start -w -l "$folder/log" -o "-p $port -h 127.0.0.1 -k $folder -c max_connections=200"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
