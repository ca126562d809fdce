import { object, type InferType } from 'yup';
import type { Timestamp } from './dates';
import { booleanField, tagListField, textField } from './fields';
import { LENGTHS } from './limits';
import type { ReaderSummary } from './readers';

/** A reader's own record. Only its owner receives it. */
export interface Account extends ReaderSummary {
  email: string;
  bio: string;
  libraryPublic: boolean;
  isModerator: boolean;
  favoriteGenres: string[];
  favoriteTropes: string[];
  createdAt: Timestamp;
}

export interface Session {
  token: string;
  user: Account;
}

export interface ServiceInfo {
  contactEmail: string;
}

export const RESET_CODE_LENGTH = 6;

const normalizeIdentifier = (value: string) => value.trim().toLowerCase();
const normalizePassword = (value: string) => value.normalize('NFC');

const EMAIL_MESSAGE = 'Escribí un correo válido.';
const email = textField({ ...LENGTHS.email, min: 1 }, normalizeIdentifier)
  .email(EMAIL_MESSAGE)
  .matches(/\.[^.@]+$/, EMAIL_MESSAGE);
const newPassword = textField(LENGTHS.password, normalizePassword);
const currentPassword = textField({ ...LENGTHS.password, min: 1 }, normalizePassword);

export const signUpSchema = object({
  email,
  password: newPassword,
  username: textField(LENGTHS.username, normalizeIdentifier).matches(
    /^[a-z0-9_]*$/,
    'Usá solo letras sin tilde, números y guion bajo.',
  ),
});
export type SignUpInput = InferType<typeof signUpSchema>;

export const signInSchema = object({ email, password: currentPassword });
export type SignInInput = InferType<typeof signInSchema>;

export const resetRequestSchema = object({ email });

export const resetConfirmationSchema = object({
  email,
  code: textField({ min: 1, max: 20 }),
  password: newPassword,
});
export type ResetConfirmationInput = InferType<typeof resetConfirmationSchema>;

export const accountDeletionSchema = object({ password: currentPassword });

export const accountUpdateSchema = object({
  displayName: textField(LENGTHS.displayName).optional(),
  bio: textField(LENGTHS.bio).optional(),
  libraryPublic: booleanField(),
  favoriteGenres: tagListField(),
  favoriteTropes: tagListField(),
});
export type AccountUpdate = InferType<typeof accountUpdateSchema>;
