import { test as base, expect } from '@playwright/test';

import { connectAdmin } from '../../../dev/admin';
import { makeMember } from '../members';
import { ports } from '../stack';

import { newPhone } from './phone';

import type { Phone, PhoneOptions } from './phone';
import type { Admin } from '../../../dev/admin';
import type { MemberOptions, TestMember } from '../members';

type Fixtures = {
  makeMember(options?: MemberOptions): Promise<TestMember>;
  /** Each call is another phone. With no `as`, a new farmer is signed in on it. */
  openApp(options?: Partial<PhoneOptions> & { path?: string }): Promise<Phone>;
};

export const test = base.extend<Fixtures, { admin: Admin }>({
  admin: [
    async ({}, provide) => {
      const admin = connectAdmin(ports);
      await provide(admin);
      await admin.close();
    },
    { scope: 'worker' },
  ],

  makeMember: ({ admin }, provide) => provide(options => makeMember(admin, options)),

  openApp: async ({ browser, admin }, provide) => {
    const phones: Phone[] = [];
    const errors: string[] = [];
    await provide(async ({ path = '/', ...options } = {}) => {
      const as = options.as === undefined ? await makeMember(admin) : options.as;
      const phone = await newPhone(browser, admin, { ...options, as }, error =>
        errors.push(error),
      );
      phones.push(phone);
      await phone.restart(path);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(errors, 'The app logged errors').toEqual([]);
  },
});
