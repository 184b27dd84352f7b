#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set: the given one, or a throw-away PostgreSQL on loopback.
set -euo pipefail
[ -n "${TEST_DATABASE_URL:-}" ] && exec "$@"

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)
[ -x "$bin/initdb" ] || bin=$(dirname "$(command -v initdb || echo /missing/initdb)")
[ -x "$bin/initdb" ] || { echo 'Install PostgreSQL, or set TEST_DATABASE_URL.' >&2; exit 1; }

dir=$(mktemp -d)
as_owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then chown postgres "$dir"; as_owner=(runuser -u postgres --); fi
run() { (cd "$dir" && ${as_owner[@]+"${as_owner[@]}"} "$bin/$1" -D "$dir/data" "${@:2}" >/dev/null); }
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

trap 'run pg_ctl stop -m immediate || true; rm -rf "$dir"' EXIT
run initdb -U postgres -A trust -E UTF8 --no-sync
run pg_ctl start -w -l "$dir/log" -o "-h 127.0.0.1 -p $port -k $dir -F"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
