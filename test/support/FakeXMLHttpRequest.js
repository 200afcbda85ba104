/** Sends through `fetch`, so that uploads reach `mockApi` or a real server. Progress stays at half. */
export class FakeXMLHttpRequest {
  upload = {};
  headers = {};
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.controller.abort();
  }

  async send(body) {
    const {method, url, headers} = this;
    const {signal} = this.controller;
    this.upload.onprogress({loaded: 1, total: 2});
    try {
      const response = await fetch(url, {method, headers, body, signal});
      this.status = response.status;
      this.responseText = await response.text();
      this.onload();
    } catch {
      (signal.aborted ? this.onabort : this.onerror)();
    }
  }
}
