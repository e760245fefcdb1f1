export { useHasRole, useMember, useMemberId, useOptionalMember } from './hooks/useMember';
export { followViewer, restoreViewer } from './services/followViewer';
