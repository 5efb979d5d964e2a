// React Native's networking, over Node's http, so that axios's real adapter reaches the fake backend.
const http = require("node:http");

const BOUNDARY = "phone-boundary";

/** The bytes that an upload of each file address sends. An unknown file sends its address. */
const phoneFiles = new Map();

function encodeForm(form) {
  const parts = form.getParts().flatMap(({ headers, string, uri }) => {
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${head.join("")}\r\n`, string ?? phoneFiles.get(uri) ?? uri, "\r\n"];
  });
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

/** Android refuses a file part with no type, and a form under another content type. */
function isRefused(form, contentType = "multipart/form-data") {
  return (
    !contentType.startsWith("multipart/") ||
    form.getParts().some(({ uri, headers }) => uri && !headers["content-type"])
  );
}

class XMLHttpRequest {
  headers = {};
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }
  getAllResponseHeaders() {
    return "";
  }
  send(body) {
    const fail = () => this.aborted || this.onerror?.();
    const isForm = Boolean(body?.getParts);
    if (isForm && isRefused(body, this.headers["content-type"])) {
      fail();
      return;
    }
    if (isForm) {
      this.headers["content-type"] = `multipart/form-data; boundary=${BOUNDARY}`;
    }
    const options = { method: this.method, headers: this.headers, agent: false };
    this.request = http.request(this.url, options, (response) => {
      this.status = response.statusCode;
      this.responseText = "";
      response.setEncoding("utf8").on("data", (text) => (this.responseText += text));
      response.on("error", fail).on("end", () => this.onloadend?.());
    });
    this.request.on("error", fail).end(isForm ? encodeForm(body) : body);
  }
  abort() {
    this.aborted = true;
    this.request?.destroy();
  }
}

module.exports = { XMLHttpRequest, phoneFiles };
