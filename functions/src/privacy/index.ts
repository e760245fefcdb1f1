import { cancelDeletion, requestDeletion } from './deletionRequests';
import { exportMyData } from './exportMyData';
import { LEGAL_PAGES } from './legalPages';
import { purgeAccounts } from './purgeAccounts';

import type { Feature } from '../core';

export { fileDeletion } from './deletionRequests';

export const privacy: Feature = {
  callables: [exportMyData, requestDeletion, cancelDeletion],
  jobs: { purgeAccounts },
  pages: LEGAL_PAGES,
};
