#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 <command…>" >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
initdb=$(command -v initdb || printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)
if [ ! -x "$initdb" ]; then
  echo "PostgreSQL is not installed: initdb is neither on the PATH nor in /usr/lib/postgresql." >&2
  exit 1
fi
bin=$(dirname "$initdb")
dir=$(mktemp -d /tmp/spelling-quiz-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$dir"
  as_owner() { (cd / && runuser -u postgres -- "$@"); }
else
  as_owner() { "$@"; }
fi

stop() {
  as_owner "$bin/pg_ctl" stop -D "$dir/data" -m immediate >/dev/null 2>&1 || true
  rm -rf "$dir"
}
trap stop EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
as_owner "$bin/initdb" -D "$dir/data" -U postgres -A trust -E UTF8 --no-locale --no-sync >/dev/null
as_owner "$bin/pg_ctl" start -w -D "$dir/data" -l "$dir/log" \
  -o "-h 127.0.0.1 -p $port -k $dir -c max_connections=200" >/dev/null || {
  cat "$dir/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
