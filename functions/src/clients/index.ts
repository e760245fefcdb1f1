export { appleAccounts } from './appleAccounts';
export { openMeteo } from './openMeteo';
export { realServices } from './realServices';
export { SECRET_NAMES, SETTING_NAMES } from './settings';
export { smsGateway } from './smsGateway';
export { smtpMailer } from './smtpMailer';
