export { useHasRole, useMember, useMemberId, useOptionalMember } from './hooks/useMember';
export {
  followViewer,
  patchAccount,
  restoreViewer,
  signInAs,
} from './services/followViewer';
