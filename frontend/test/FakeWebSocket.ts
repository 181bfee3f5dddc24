/** Emits nothing until a test calls its handlers. */
export class FakeWebSocket {
  static instances = [];

  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }
}
