import './build.mjs';

// A second import statement would not wait for the build.
await import(new URL('../dist/server/main.mjs', import.meta.url).href);
