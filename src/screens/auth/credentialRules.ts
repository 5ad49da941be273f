import { string } from 'yup';

export const EMAIL_RULE = string().trim().required('Enter your e-mail.');

export const NEW_PASSWORD_HINT = 'At least 10 characters.';

export const NEW_PASSWORD_RULE = string()
  .required('Choose a password.')
  .min(10, 'Use at least 10 characters.');
