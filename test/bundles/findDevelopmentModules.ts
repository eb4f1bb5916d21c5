import { devDependencies } from '../../package.json';

/** Babel inserts these helpers into shipped code. */
const SHIPPED_DEV_DEPENDENCY = '@babel/runtime';

const DEVELOPMENT_PACKAGES = Object.keys(devDependencies).filter(
  name => name !== SHIPPED_DEV_DEPENDENCY,
);

/** Returns the project-relative `modulePaths` that are in dev/, test/ or a development package. */
export function findDevelopmentModules(
  modulePaths: readonly string[],
): string[] {
  return modulePaths.filter(
    path =>
      /^(dev|test)\//.test(path) ||
      DEVELOPMENT_PACKAGES.some(name => path.includes(`node_modules/${name}/`)),
  );
}
