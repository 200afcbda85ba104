function convertToCamelCase(name) {
  return name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

/** Fills `pathTemplate` from `queryArg`; the remaining values go in the query string. */
function buildPageRequest(pathTemplate, queryArg, cursor) {
  const params = {...queryArg, cursor: cursor ?? undefined};
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, parameterName) => {
    const key = convertToCamelCase(parameterName);
    delete params[key];
    return encodeURIComponent(queryArg[key]);
  });
  return {url, params};
}

/** Adds an infinite query for a cursor-paged route, and returns its hook. */
export function injectPagedEndpoint(api, {name, pathTemplate, tags}) {
  const {endpoints} = api.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery({
        query: ({queryArg, pageParam}) =>
          buildPageRequest(pathTemplate, queryArg, pageParam),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        providesTags: tags,
      }),
    }),
  });
  return endpoints[name].useInfiniteQuery;
}

export function flattenPages(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}
