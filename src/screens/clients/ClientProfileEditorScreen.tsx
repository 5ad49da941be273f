// UNIMPLEMENTED
export function ClientProfileEditorScreen(): null {
  return null;
}
