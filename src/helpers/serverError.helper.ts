import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from '../api/schema';

export type ServerErrorCode = ErrorCode;

/** Returns `null` when the server gave no answer, or when a proxy answered instead. */
export function getServerError(error: unknown): ErrorResponse | null {
  if (!isAxiosError<ErrorResponse | null>(error)) return null;
  const body = error.response?.data;
  return typeof body?.code === 'string' ? body : null;
}

export function getServerErrorCode(error: unknown): ServerErrorCode | null {
  return getServerError(error)?.code ?? null;
}
