import type { English } from '../../types';

export const account: English<'account'> = {
  fault: {
    notAMobile: 'Enter a Vietnamese mobile number of 10 digits, such as 0912 345 678.',
    landline: 'A landline cannot receive texts. Enter a mobile number.',
    oldNumber: 'This is an old 11-digit number. Enter the new one, with 10 digits.',
    codeLength: 'Enter all {{length}} digits from the text message.',
    codeWrong: 'That code is not right. Tries left: {{triesLeft}}.',
    codeExpired: 'This code has expired or has been used. Ask for a new one.',
    codeLocked: 'Too many wrong tries. Ask for a new code.',
    resendWait: 'Wait {{seconds}} s, then ask for a new code.',
    smsFailed: 'The text message could not be sent. Wait a moment, then try again.',
    signUpsFull:
      'No more codes can go to new numbers today. Try again tomorrow, or sign in another way.',
    referralNotFound: 'Code not found',
    referralClosed: 'A referral code can be entered only once, when you sign up.',
    cropCount: 'Choose from {{min}} to {{max}} crops.',
  },
};
