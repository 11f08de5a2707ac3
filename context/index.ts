export { ThemeScope, useActiveColorScheme, usePalette } from './ThemeScope';
export { useWorkspace, type Workspace, WorkspaceProvider } from './WorkspaceProvider';
