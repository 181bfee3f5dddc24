/**
 * Each list orders the subdirectories of one directory, lowest layer first. A subdirectory imports
 * only those of lower layers, so they form no cycle. One that is not listed is in the top layer:
 * list it once another imports it.
 */
const LAYERS = {
  'frontend/src': [
    ['theme'],
    ['services'],
    ['i18n'],
    ['components'],
    ['features'],
    ['screens'],
    ['shell'],
  ],
  'frontend/src/features': [
    ['areas', 'auth', 'explorers', 'location', 'moderation', 'recording', 'uploads', 'weather'],
    ['bulletins', 'tides', 'trails', 'votes'],
    ['places'],
    ['dangers', 'directions', 'photos'],
    ['conditions', 'trail-guide'],
    ['navigation'],
    ['checklists', 'emergency'],
    ['trips', 'walks'],
  ],
  'frontend/src/screens': [['place-detail'], ['directions', 'offline-maps']],
  'backend/src': [
    ['infrastructure'],
    ['geography'],
    ['http'],
    ['modules'],
    ['importers'],
    ['downloaders'],
    ['cli'],
  ],
  'backend/src/modules': [
    ['ads', 'amenities', 'climate', 'content-check', 'towns'],
    ['elevation', 'forecast', 'users'],
    ['auth', 'blocks', 'decision-log', 'health', 'places', 'routing', 'tiles'],
    ['areas', 'bulletins', 'clusters', 'notifications', 'weather'],
    ['contributions', 'link-previews', 'trails'],
    ['photos', 'plan-b', 'reviews', 'tides'],
    ['challenges', 'community', 'dangers', 'submissions'],
    ['moderation', 'offline'],
    ['accounts'],
  ],
};

const MIGRATIONS_PATH = '^backend/src/infrastructure/database/migrations/';

/** Also forbids importing the files directly in `directory`, such as the composition root. */
function createLayerRules([directory, layers]) {
  const formatPaths = (names) => names.map((name) => `^${directory}/${name}/`);
  const createRule = (from, lowerLayers) => ({
    name: `${directory.replace('/src', '').replace('/', '-')}-layers`,
    comment: `A subdirectory of ${directory} imports only lower layers: see LAYERS in .dependency-cruiser.js.`,
    from,
    to: { path: `^${directory}/`, pathNot: formatPaths(['$1', ...lowerLayers.flat()]) },
  });
  return [
    ...layers.map((names, index) =>
      createRule({ path: `^${directory}/(${names.join('|')})/` }, layers.slice(0, index)),
    ),
    createRule({ path: `^${directory}/([^/]+)/`, pathNot: formatPaths(layers.flat()) }, layers),
  ];
}

const RULES = [
  { name: 'no-file-cycle', from: {}, to: { circular: true } },
  {
    name: 'no-unresolved-import',
    comment: 'The other rules cannot check an import that is not resolved.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'workspace-layers',
    comment: 'Imports run one way: dev, then frontend or backend, then domain.',
    from: { path: '^(backend|domain|frontend)/', pathNot: '^frontend/test/' },
    to: { path: '^(backend|bench|dev|e2e|frontend|test)/', pathNot: '^$1/' },
  },
  {
    name: 'no-io-in-domain',
    comment: 'The domain workspace also runs in the app, which has no Node.js modules.',
    from: { path: '^domain/' },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'frontend-layers',
    comment: 'Routes, the entry point and test helpers import src, never the reverse.',
    from: { path: '^frontend/src/' },
    to: { path: '^frontend/', pathNot: '^frontend/(assets|node_modules|src)/' },
  },
  ...Object.entries(LAYERS).flatMap(createLayerRules),
  {
    name: 'private-repository',
    comment: "Call the module's service, or use its *.sql.ts fragments.",
    from: { path: '^backend/src/(modules/[^/]+|[^/]+)' },
    to: { path: '^backend/src/modules/.+\\.repository\\.ts$', pathNot: '^backend/src/$1/' },
  },
  {
    name: 'no-live-code-in-migration',
    comment: 'A released migration must keep its effect: inline what it needs.',
    from: { path: MIGRATIONS_PATH },
    to: { path: '^(backend|domain)/src/', pathNot: `${MIGRATIONS_PATH}\\d{4}-` },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: RULES.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    // A test may render the whole app, or read any table.
    exclude: { path: '\\.test\\.tsx?$|^[^/]+/(dist|\\.expo|\\.storage|\\.output)/' },
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.dependency-cruiser.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
    skipAnalysisNotInRules: true,
  },
};
