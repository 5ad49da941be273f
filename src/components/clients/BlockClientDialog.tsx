// UNIMPLEMENTED
export function BlockClientDialog(_props: {
  clientId: string;
  clientFirstName: string;
  isVisible: boolean;
  onClose(): void;
}): null {
  return null;
}
