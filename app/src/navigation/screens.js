/** The routes inside a workspace, by name. The first one opens when a workspace is selected. */
export const WORKSPACE_SCREENS = {};
