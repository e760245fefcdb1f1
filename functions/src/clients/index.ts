export { appleAccounts } from './appleAccounts';
export { openMeteo } from './openMeteo';
export { realServices } from './realServices';
export { s3Bucket } from './s3Bucket';
export { SECRET_NAMES, SETTING_NAMES } from './settings';
export { smsGateway } from './smsGateway';
export { smtpMailer } from './smtpMailer';
