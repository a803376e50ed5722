/**
 * Every view that needs gesture-handler or reanimated. Load them only through `import()` of this file: Metro
 * moves whatever two lazy chunks share into the web's first download, and these libraries are large.
 */
export { ReorderList } from './listEditor/ReorderList';
export { DrawingSurface } from './study/DrawingSurface';
