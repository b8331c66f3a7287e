import { ApiError } from '@api/ApiError';

/** Returns an interceptor that fails a call without sending it. */
export function failCall(code, fields) {
  return () => Promise.reject(new ApiError({ code, ...fields }));
}

/** The server handles the request, and the device never hears so. */
export async function loseReply({ send }) {
  await send();
  throw new ApiError({ code: 'network' });
}

/** The request neither arrives nor fails, until the engine cancels it. */
export function hangCall({ signal }) {
  return new Promise((resolve, reject) => {
    const rejectCall = () => reject(new ApiError({ code: 'network' }));
    signal.addEventListener('abort', rejectCall);
    if (signal.aborted) {
      rejectCall();
    }
  });
}

/** Intercepts the next `name` call of `device`, and resolves when it is made. */
export function interceptNextCall(device, name, interceptor) {
  return new Promise(resolve => {
    device.interceptors[name] = call => {
      delete device.interceptors[name];
      resolve();
      return interceptor(call);
    };
  });
}
