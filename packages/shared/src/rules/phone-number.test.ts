import { expect, test } from 'vitest';
import { parseMobileNumber } from './phone-number';

test.for([
  '010-2345-6789',
  '01023456789',
  ' 010 2345 6789 ',
  '010.2345.6789',
  '+82 10-2345-6789',
  '+82 010 2345 6789',
  '+82 (0)10 2345 6789',
  '(+82) 10 2345 6789',
  '821023456789',
  '０１０－２３４５－６７８９',
  '\u202D010\u20112345\u20116789\u202C',
])('%j is the same Korean mobile number', (input) => {
  expect(parseMobileNumber(input)).toEqual({ value: '+821023456789' });
});

test('a number with another country code keeps it', () => {
  expect(parseMobileNumber('+81 90-2345-6789')).toEqual({ value: '+819023456789' });
});

test.for(['02-2345-6789', '010-2345', 'call me', '010-2345-6789, 010-3456-7890'])(
  '%j is refused',
  (input) => {
    expect(parseMobileNumber(input)).toEqual({ error: 'phoneNumberInvalid' });
  },
);
