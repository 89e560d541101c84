const TEST_PATHS = '__tests__|jest\\.';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: 'production-imports-tooling',
      from: { path: '^(apps|services|packages)/', pathNot: TEST_PATHS },
      to: { path: '^(dev|test|bench)/|__tests__' },
    },
    {
      name: 'package-imports-application',
      from: { path: '^packages/' },
      to: { path: '^(apps|services)/' },
    },
    {
      name: 'service-imports-application',
      from: { path: '^services/([^/]+)/', pathNot: TEST_PATHS },
      to: { path: '^(apps|services)/', pathNot: '^services/$1/' },
    },
    {
      name: 'app-imports-node-code',
      from: { path: '^(apps|packages/(astronomy|contracts|design-tokens))/', pathNot: TEST_PATHS },
      to: { path: '^(services|packages/imaging)/' },
    },
    { name: 'mobile-imports-web', from: { path: '^apps/mobile/' }, to: { path: '^apps/web/' } },
    {
      name: 'portable-package-imports-node',
      from: { path: '^packages/(astronomy|contracts|design-tokens)/src', pathNot: TEST_PATHS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'circular-import',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|services)/[^/]+/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
