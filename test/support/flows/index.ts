export { expect } from '@playwright/test';

export { testPhoto } from '../photo';
export { unique, uniqueId, uniquePhone } from '../unique';

export { test } from './fixtures';
export { runJob, smsCode } from './standIns';
export { sheetsGone } from './sheets';
