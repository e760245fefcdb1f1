export { DeviceContext, useDevice } from './context';
export type * from './mediaStore';
export type * from './ports';
