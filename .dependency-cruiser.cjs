const tests = '/__tests__/';
const serverBasics = '^server/src/(in-turns|remembered)[.]ts$';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to: typeof to === 'string' ? { path: to } : to,
});

/** Inside the server, `layer` may import only itself, the basics and the folders in `below`. */
const serverLayer = (layer, below) =>
  forbid(`${layer}-imports-downwards`, `^server/src/${layer}/`, {
    path: '^server/src/',
    pathNot: [serverBasics, `^server/src/(${[layer, ...below].join('|')})/`],
  });

module.exports = {
  forbidden: [
    forbid('no-tooling-in-the-product', '^(domain|server|mobile|admin)/', '^(dev|e2e|bench)/'),
    forbid('domain-stands-alone', '^domain/', '^(server|mobile|admin)/'),
    forbid('programs-share-only-domain', '^(server|mobile|admin)/', {
      path: '^(server|mobile|admin)/',
      pathNot: '^$1/',
    }),
    forbid('server-basics-stand-alone', serverBasics, '^server/src/'),
    serverLayer('gtfs', []),
    serverLayer('timetable', ['gtfs']),
    serverLayer('live', ['timetable', 'gtfs']),
    serverLayer('router', ['live', 'timetable', 'gtfs']),
    forbid('lib-draws-nothing', '^mobile/lib/', '^mobile/(app|components)/'),
    forbid('routes-only-compose', '^mobile/components/', '^mobile/app/'),
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|coverage|test-results|\\.expo|\\.cache)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
