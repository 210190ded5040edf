/** Node has no XMLHttpRequest. This one hands the app's requests to whatever `fetch` a test has set. */
export class XhrOverFetch {
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    const { url, method, headers, timeout } = this;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => controller.abort(), timeout);
    try {
      const response = await fetch(url, { method, headers, body, signal });
      this.responseText = await response.text();
      this.status = response.status;
      this.getResponseHeader = (name) => response.headers.get(name);
      this.onload();
    } catch {
      if (signal.aborted) this.ontimeout();
      else this.onerror();
    } finally {
      clearTimeout(timer);
    }
  }
}
