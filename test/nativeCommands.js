/** The commands that the app has sent to native views, oldest first, without the view. */
export const nativeCommands = [];

export function recordCommands({ supportedCommands }) {
  return Object.fromEntries(
    supportedCommands.map((name) => [name, (_view, ...args) => nativeCommands.push([name, ...args])]),
  );
}
