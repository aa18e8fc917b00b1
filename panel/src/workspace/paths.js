/** Returns the path of a workspace's page, with the non-empty entries of `filters` as its query. */
export function getPagePath(workspaceId, page, filters = {}) {
  const query = new URLSearchParams(Object.entries(filters).filter(([, value]) => value)).toString();
  return `/workspaces/${workspaceId}/${page}${query && `?${query}`}`;
}
