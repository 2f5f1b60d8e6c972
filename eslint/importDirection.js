/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  utils: ['types'],
  styles: [],
  domain: ['utils', 'types'],
  services: ['domain', 'utils', 'types'],
  store: ['domain', 'utils', 'types'],
  components: ['domain', 'styles', 'utils', 'types'],
  hooks: ['components', 'store', 'domain', 'styles', 'utils', 'types'],
  screens: ['hooks', 'components', 'store', 'domain', 'styles', 'utils', 'types'],
  navigation: ['screens', 'hooks', 'components', 'styles', 'utils', 'types'],
};

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const directories = [...forbiddenDirectories, 'dev', 'tests', 'bench', 'scripts'];
  const pattern = {
    regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})/`,
    message: 'This import violates the import direction in docs/architecture.md.',
  };
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {'no-restricted-imports': ['error', {patterns: [pattern, ...extraPatterns]}]},
  };
}

function getForbiddenDirectories(directory) {
  return Object.keys(ALLOWED_IMPORTS).filter(
    other => other !== directory && !ALLOWED_IMPORTS[directory].includes(other),
  );
}

const EXTRA_PATTERNS = {
  domain: [{regex: '^react(-native)?($|[-/])', message: 'domain/ must not depend on React.'}],
  // Screen directories are flat, so a single "../" reaches another screen.
  screens: [{regex: '^\\.\\./[^.]', message: 'A screen must not import another screen.'}],
};

module.exports = [
  restrictImports(['src/*.{ts,tsx}'], ['services']),
  ...Object.keys(ALLOWED_IMPORTS).map(directory =>
    restrictImports(
      [`src/${directory}/**`],
      getForbiddenDirectories(directory),
      EXTRA_PATTERNS[directory],
    ),
  ),
];
