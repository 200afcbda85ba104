import {getHostname} from './urls';

it.each([
  ['https://Shop.example/cart', 'shop.example'],
  ['http://shop.example:8001/cart', 'shop.example'],
  ['https://shop.example/cart?email=sam@mail.example', 'shop.example'],
  ['https://shop.example@other.example/', 'other.example'],
  ['https://other.example\\@shop.example/', 'other.example'],
  ['tel:01170000000', null],
  ['file:///receipt.html', null],
])('reads the hostname of %s as %s', (url, expected) => {
  expect(getHostname(url)).toBe(expected);
});
