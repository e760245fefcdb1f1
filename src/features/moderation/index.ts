export { ACT_LOOKS } from './components/actLooks';
export { BlockedGuard } from './components/BlockedGuard';
export { HiddenNote } from './components/HiddenNote';
export { PostMenu } from './components/PostMenu';
export { useIsBlocked, useWithoutBlocked } from './hooks/useBlocked';
export { useBlockOption } from './hooks/useBlockOption';
