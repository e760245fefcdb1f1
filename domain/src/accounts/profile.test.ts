import { CROP_IDS } from '../crops';

import { profileSchema, toProfile } from '.';

const typed = {
  displayName: ' Chú Tư '.normalize('NFD'),
  place: { province: '80', formerProvince: 'long-an' },
  crops: ['rice', 'mango', 'rice'],
};

test('a profile is cleaned, and takes its price region from the former province', () => {
  expect(toProfile(profileSchema.parse(typed), null)).toEqual({
    displayName: 'Chú Tư',
    avatarUrl: null,
    province: '80',
    formerProvince: 'long-an',
    regionCode: 'mekong',
    crops: ['rice', 'mango'],
  });
});

test.each([0, 11])('%d crops are refused with the bounds', count => {
  const { error } = profileSchema.safeParse({
    ...typed,
    crops: CROP_IDS.slice(0, count),
  });
  expect(error.issues[0].message).toBe('account.fault.cropCount {"min":1,"max":10}');
});
