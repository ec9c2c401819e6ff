// From the top down: a layer of the app may import only those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'store|context', 'services', 'utils|constants'];

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbidImport('no-unresolved-imports', {}, { couldNotResolve: true, path: '^(\\.|@/)' }),
    forbidImport(
      'contract-imports-no-workspace',
      { path: '^contract/' },
      { path: '^(server|mobile|dev|test|bench)/' },
    ),
    forbidImport('server-imports-only-contract', { path: '^server/' }, { path: '^(mobile|dev|test|bench)/' }),
    forbidImport('app-imports-only-contract', { path: '^mobile/' }, { path: '^(server|dev|test|bench)/' }),
    forbidImport('dev-imports-no-tests', { path: '^dev/' }, { path: '^(test|bench)/' }),
    forbidImport(
      'features-import-only-index',
      { path: '^server/src/features/([^/]+)/' },
      {
        path: '^server/src/features/',
        pathNot: ['^server/src/features/$1/', '^server/src/features/[^/]+/index\\.ts$'],
      },
    ),
    forbidImport(
      'adapters-are-injected',
      { path: '^server/src/(features|platform|db)/' },
      { path: '^server/src/adapters/' },
    ),
    forbidImport(
      'platform-imports-no-feature',
      { path: '^server/src/(platform|db|adapters)/' },
      { path: '^server/src/features/' },
    ),
    ...APP_LAYERS.slice(1).map((layer, index) =>
      forbidImport(
        'app-imports-only-lower-layers',
        { path: `^mobile/(${layer})/` },
        { path: `^mobile/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbidImport(
      'ui-imports-no-store-or-service',
      { path: '^mobile/components/ui/' },
      { path: '^mobile/(store|services)/', reachable: true },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|mobile|dev)/(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
