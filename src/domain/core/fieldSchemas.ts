import * as z from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_SHIRT_NUMBER = 999;
/** 1 January 3000. */
const MAX_EPOCH_MS = 32_503_680_000_000;

/** Identifiers become parts of storage keys, so they exclude the `:` separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);
export const shirtNumberSchema = z.int().min(0).max(MAX_SHIRT_NUMBER);
/** A file name inside the crest directory, never a path or URI. */
export const crestFileNameSchema = z.string().regex(/^[\w-]{1,64}\.png$/);
