import { findDevelopmentModules } from '../../bundles/findDevelopmentModules';

it('reports modules from dev/, test/ and development packages', () => {
  const modulePaths = [
    'dev/sampleData.ts',
    'test/fakes/database.ts',
    'node_modules/sql.js/dist/sql-wasm.js',
    'node_modules/@tesseract.js-data/kor/index.js',
    'node_modules/formik/node_modules/react-native-web/dist/index.js',
  ];
  expect(findDevelopmentModules(modulePaths)).toEqual(modulePaths);
});

it('accepts shipped modules with similar paths', () => {
  expect(
    findDevelopmentModules([
      'src/native/createNativeAdapters.ts',
      'node_modules/@babel/runtime/helpers/asyncToGenerator.js',
      'node_modules/react-native/index.js',
      'node_modules/formik/dev/index.js',
    ]),
  ).toEqual([]);
});
