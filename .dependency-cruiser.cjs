const TEST_FILE = '\\.test\\.ts$';
const UI_LIBRARIES = 'node_modules/react-native-(gesture-handler|reanimated|worklets|safe-area-context|screens|svg)/';

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true, pathNot: '\\?url$' } },
  {
    name: 'core-imports-no-app',
    from: { path: '^packages/core/', pathNot: TEST_FILE },
    to: { path: '^(apps|dev|test|bench|scripts)/|node_modules/react' },
  },
  {
    name: 'core-and-mobile-use-no-node-api',
    from: { path: '^(packages/core|apps/mobile)/src/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  {
    name: 'apps-import-no-tooling',
    from: { path: '^apps/', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'apps-do-not-import-each-other',
    from: { path: '^apps/([^/]+)/', pathNot: TEST_FILE },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'mobile-features-are-imported-by-index',
    from: { path: '^apps/mobile/src/features/([^/]+)/', pathNot: TEST_FILE },
    to: { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/($1/|[^/]+/index\\.ts$)' },
  },
  {
    name: 'server-features-are-imported-by-index',
    from: { path: '^apps/server/src/([^/]+)', pathNot: TEST_FILE },
    to: { path: '^apps/server/src/[^/]+/', pathNot: '^apps/server/src/($1/|database/|http/|[^/]+/index\\.ts$)' },
  },
  {
    name: 'only-adapters-import-device-libraries',
    from: { path: '^apps/mobile/src/', pathNot: '^apps/mobile/src/adapters/' },
    to: {
      path: '^apps/mobile/src/adapters/|node_modules/(react-native-|@react-native-|@dr\\.pogodin/)',
      pathNot: UI_LIBRARIES,
    },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|build|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
