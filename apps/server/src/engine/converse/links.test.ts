import { expect, test } from 'vitest';
import { linksIn } from './links.ts';

test.each([
  ['what is https://a.example/b?c=1, briefly?', ['https://a.example/b?c=1']],
  ['(see https://a.example/Mercury_(planet)).', ['https://a.example/Mercury_(planet)']],
  ['WWW.A.example/x and https://www.a.example/x', ['https://www.a.example/x']],
  ['总结https://a.example/文章。谢谢', ['https://a.example/%E6%96%87%E7%AB%A0']],
  ['why does `curl http://a.example` hang', []],
  ['is node.js fast', []],
])('the links in "%s"', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});
