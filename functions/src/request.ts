import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';

export interface Caller {
  uid: string;
  /** The time of the sign-in in milliseconds. Refreshing a token does not change it. */
  signedInAt: number;
}

export function getCaller({ auth }: CallableRequest): Caller {
  if (auth === undefined) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  }
  return { uid: auth.uid, signedInAt: auth.token.auth_time * 1000 };
}

/** The error names the invalid field and never repeats its value. */
export function parseRequest<T>(schema: v.GenericSchema<T>, data: unknown): T {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) {
    const fieldPath = v.getDotPath(result.issues[0]) ?? 'data';
    throw new HttpsError(
      'invalid-argument',
      `${fieldPath} is missing or invalid`,
    );
  }
  return result.output;
}
