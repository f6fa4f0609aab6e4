import { ServiceError } from '../../../src/services/ServiceError';

/** Passes the next call of a service's method to `intercept`, as a function that makes the real call. */
export function interceptNextCall(service, methodName, intercept) {
  const method = service[methodName];
  service[methodName] = (...args) => {
    service[methodName] = method;
    return intercept(() => method(...args));
  };
}

/** Runs `operation` after the server has handled the next call and before the app receives the response. */
export function runBeforeNextResponse(service, methodName, operation) {
  interceptNextCall(service, methodName, async sendRequest => {
    const response = await sendRequest();
    await operation();
    return response;
  });
}

export function dropNextResponse(service, methodName) {
  runBeforeNextResponse(service, methodName, () => {
    throw new ServiceError('unavailable', 'The response was dropped');
  });
}
