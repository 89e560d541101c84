// A worker thread does not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();

export default async function runFunction({ moduleUrl, exportName, input }) {
  const module = await import(moduleUrl);
  return module[exportName](input);
}
