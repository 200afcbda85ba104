export class FakeWebSocket {
  static instances = [];

  constructor(url) {
    this.url = url;
    this.sentMessages = [];
    this.isClosed = false;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  simulateMessage(message) {
    this.onmessage({data: JSON.stringify(message)});
  }
}
