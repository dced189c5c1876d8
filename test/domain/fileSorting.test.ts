import {compareFiles} from '../../src/domain/fileSorting';

const FILES = [
  {name: 'Studio 10', updatedAt: '2027-03-02T00:00:00.000Z'},
  {name: 'Studio 9', updatedAt: '2027-03-01T00:00:00.000Z'},
  {name: 'home', updatedAt: '2027-03-01T00:00:00.000Z'},
];

function listSortedNames(order) {
  return FILES.toSorted((first, second) =>
    compareFiles(first, second, order),
  ).map(({name}) => name);
}

test('the name order ignores case and compares numbers by value', () => {
  expect(listSortedNames('name')).toEqual(['home', 'Studio 9', 'Studio 10']);
});

test('the modified order starts with the latest change and breaks ties by name', () => {
  expect(listSortedNames('modified')).toEqual([
    'Studio 10',
    'home',
    'Studio 9',
  ]);
});
