import {readFileSync} from 'node:fs';
import {dependencies} from '../../../package.json';
import {PACKAGES_BY_LICENSE} from './licenses';

test('every dependency is listed under the license that it declares', () => {
  const listedEntries = Object.entries(PACKAGES_BY_LICENSE).flatMap(([license, names]) =>
    names.map(name => [name, license]),
  );
  const declaredEntries = Object.keys(dependencies).map(name => [
    name,
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license,
  ]);

  expect(Object.fromEntries(listedEntries)).toEqual(Object.fromEntries(declaredEntries));
});
