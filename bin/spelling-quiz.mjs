#!/usr/bin/env node
const USAGE = `Usage: spelling-quiz

Serves the Spelling Quiz app and its API. Settings come from the environment:

  HOST          the address to listen on (default 127.0.0.1)
  PORT          the port to listen on (default 3000)
  DATA_DIR      the folder of the SQLite database (default ./data)
  DATABASE_URL  a PostgreSQL database to use in its place

docs/hosting.md lists the rest.`;

const [option] = process.argv.slice(2);
if (option === undefined) {
  await import(new URL('../dist/server/main.mjs', import.meta.url).href);
} else if (option === '--help' || option === '-h') {
  console.log(USAGE);
} else {
  console.error(`Unknown option ${option}\n\n${USAGE}`);
  process.exitCode = 2;
}

export {};
