import { string } from 'yup';

export const MAX_NAME_LENGTH = 60;

export const teamNameSchema = string()
  .trim()
  .required('Give your team a name.')
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters.`);

export const shareCodeSchema = string()
  .trim()
  .required('Enter the code from your captain.')
  .max(200, 'A share code has 8 letters and numbers.');

export const usernameSchema = string()
  .trim()
  .required('Enter a username.')
  .max(25, 'A username has up to 24 characters.');
