import { expect, test } from 'vitest';
import { readServerAddress } from './serverAddress';

test.each([
  [' Mill.Example.com/ ', 'https://mill.example.com'],
  ['https://mill.example.com:443/books/', 'https://mill.example.com/books'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://mill.example.com', 'needsHttps'],
  ['http://192.168.1.20.example.com', 'needsHttps'],
  ['', 'notAnAddress'],
  ['my mill', 'notAnAddress'],
  ['hari@example.com', 'notAnAddress'],
  ['ftp://mill.example.com', 'notAnAddress'],
])('"%s" is %s', (typed, expected) => {
  expect(Object.values(readServerAddress(typed))).toEqual([expected]);
});
