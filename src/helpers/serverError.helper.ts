import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from '../api/schema';

export type ServerErrorCode = ErrorCode;

/** Returns `null` when `error` has no response, or one whose body is not an `ErrorResponse`. */
export function getServerError(error: unknown): ErrorResponse | null {
  if (!isAxiosError<ErrorResponse | null>(error)) return null;
  const body = error.response?.data;
  return typeof body?.code === 'string' ? body : null;
}

export function getServerErrorCode(error: unknown): ServerErrorCode | null {
  return getServerError(error)?.code ?? null;
}
