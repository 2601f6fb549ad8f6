/** Every "METHOD /path" of an Express router, so that tests cover a new route without listing it. */
export function listRoutes(router) {
  return router.stack.flatMap(({route, handle}) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method.toUpperCase()} ${route.path}`,
      );
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}
