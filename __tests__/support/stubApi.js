import * as apiModule from '@api/createApi';

const { createApi } = apiModule;

/** Gives each app launched later in this test file the endpoints in `stubs`, such as `{auth: {requestCode}}`. */
export function stubApi(stubs) {
  jest.spyOn(apiModule, 'createApi').mockImplementation(options => {
    const api = createApi(options);
    for (const [resourceName, endpoints] of Object.entries(stubs)) {
      Object.assign(api[resourceName], endpoints);
    }
    return api;
  });
}
