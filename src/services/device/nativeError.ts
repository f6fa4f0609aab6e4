import * as v from 'valibot';
import { ServiceError, type ServiceErrorCode } from '../ServiceError';

/** On iOS, a native module's rejection is not always an instance of `Error`. */
const nativeErrorSchema = v.object({
  code: v.optional(v.string(), ''),
  message: v.string(),
});

export function parseNativeError(error: unknown): {
  code: string;
  message: string;
} {
  const result = v.safeParse(nativeErrorSchema, error);
  return result.success ? result.output : { code: '', message: String(error) };
}

/** Converts a native module's rejection. A code that `codeByNativeCode` lacks becomes `defaultCode`. */
export function convertNativeError(
  error: unknown,
  defaultCode: ServiceErrorCode,
  codeByNativeCode: Partial<Record<string, ServiceErrorCode>> = {},
): ServiceError {
  if (error instanceof ServiceError) {
    return error;
  }
  const { code, message } = parseNativeError(error);
  return new ServiceError(codeByNativeCode[code] ?? defaultCode, message);
}
