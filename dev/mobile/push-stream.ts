import type { PushData } from '@perron/domain/saved-trip';

const RECONNECT_MS = 1000;

export interface StreamedPush {
  token: string;
  title: string;
  text: string;
  data: PushData;
}

/** Follows the dev server's pushes, by XMLHttpRequest since a phone has no EventSource. Returns how to stop. */
export function followPushes(serverUrl: string, onPush: (push: StreamedPush) => void): () => void {
  let request: XMLHttpRequest;
  let timer: ReturnType<typeof setTimeout>;

  function connect() {
    let seen = 0;
    request = new XMLHttpRequest();
    request.onprogress = () => {
      const events = [...request.responseText.matchAll(/^data: (.*)\n\n/gm)];
      for (const [, json = ''] of events.slice(seen)) onPush(JSON.parse(json));
      seen = events.length;
    };
    request.onloadend = () => (timer = setTimeout(connect, RECONNECT_MS));
    request.open('GET', `${serverUrl}/dev/pushes`);
    request.send();
  }

  connect();
  return () => {
    request.abort();
    clearTimeout(timer);
  };
}
