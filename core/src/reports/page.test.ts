import { expect, it } from 'vitest';
import { pagesOf, paperOf } from './page';

const pageSizes = (cells: string[]) =>
  pagesOf(
    { heading: '', columns: [{ label: '', weight: 1 }], rows: cells.map((cell) => [cell]) },
    paperOf('DE'),
  ).map((page) => page.length);

it('puts fewer rows on a page as they grow taller, and loses none', () => {
  expect(pageSizes(Array(40).fill('short'))).toEqual([31, 9]);
  expect(pageSizes(Array(40).fill('two\nlines'))).toEqual([18, 18, 4]);
  expect(pageSizes(Array(40).fill('note '.repeat(36)))).toEqual([31, 9]);
  expect(pageSizes(Array(40).fill('NOTE '.repeat(36)))).toEqual([18, 18, 4]);
  expect(pageSizes(['short', 'long '.repeat(5000), 'short'])).toEqual([1, 1, 1]);
});
