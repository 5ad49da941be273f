// UNIMPLEMENTED
export function CameraTestScreen(): null {
  return null;
}
