export { codeField, phoneField, SIGN_IN_LIMITS } from './contract';
export type { SendCode, VerifyCode } from './contract';
export { formatPhone, parsePhone } from './phone';
