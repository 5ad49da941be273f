/** A WebSocket whose server side the test controls. */
export class FakeSocket {
  readyState = 0;
  sentMessages: any[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  acceptConnection() {
    this.readyState = 1;
    this.onopen?.();
  }

  receiveMessage(message: unknown) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  dropConnection(code = 1006) {
    this.close();
    this.onclose?.({ code });
  }
}
