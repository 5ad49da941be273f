// UNIMPLEMENTED
export function UploadSection(): null {
  return null;
}
