import type { English } from '../../types';

export const validation: English<'validation'> = {
  invalid: 'This is not valid. Please check it.',
  required: 'Please fill this in.',
  tooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use at most {{max}} characters.',
  outOfRange: 'Enter a number from {{min}} to {{max}}.',
  notANumber: '“{{text}}” is not a number. Example: 2.5',
  ambiguousNumber: '“{{text}}” can be read two ways. Write {{whole}} or {{decimal}}.',
  notMoney: '“{{text}}” is not an amount of money. Example: 10,500',
  wholeDong: '“{{text}}” has a fraction. Write the whole amount in đồng, such as 10,500.',
  rangeOrder: 'In “{{text}}”, put the lower price first.',
  notADate: '“{{text}}” is not a date. Write day/month/year, such as 25/03/2027.',
  chooseOne: 'Choose one.',
  chooseCrop: 'Choose a crop.',
  chooseProvince: 'Choose a province.',
  choosePart: 'Choose your part of the province.',
};
