import path from 'node:path';

/** Contains one directory of Valhalla tiles per graph, named by its id. */
export function getGraphsDirectory(storageDirectory: string): string {
  return path.resolve(storageDirectory, 'routing', 'graphs');
}

/** Contains the roads and paths of each imported extract, from which graphs are built. */
export function getNetworksDirectory(storageDirectory: string): string {
  return path.resolve(storageDirectory, 'routing', 'networks');
}

/** Contains the `RestrictedWay` list of a graph, as JSON. */
export function getRestrictedWaysPath(graphDirectory: string): string {
  return path.join(graphDirectory, 'restricted-ways.json');
}
