<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Perron dev console</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --card: light-dark(#ffffff, #1a2336);
        --muted: light-dark(#475569, #a8b3c5);
        --hairline: light-dark(#e2e8f0, #2c3850);
      }
      body {
        max-width: 80rem;
        margin: auto;
        padding: 24px 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: light-dark(#0f172a, #f2efe9);
        background: light-dark(#f2efe9, #0b1120);
      }
      h1 {
        margin: 0;
        font:
          bold 32px/40px Georgia,
          serif;
      }
      h2 {
        margin: 0;
        padding: 12px 0;
        font-size: 17px;
      }
      p {
        margin: 0;
      }
      .columns {
        display: flex;
        flex-wrap: wrap;
        gap: 0 16px;
        align-items: start;
      }
      .columns > :first-child {
        flex: 2 1 36rem;
      }
      .columns > :last-child {
        flex: 1 1 18rem;
      }
      section {
        margin-top: 16px;
        padding: 4px 16px;
        border-radius: 16px;
        background: var(--card);
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
        padding: 10px 0;
        border-top: 1px solid var(--hairline);
      }
      .row > :first-child {
        flex: 1 1 14rem;
        overflow-wrap: anywhere;
      }
      .muted {
        color: var(--muted);
      }
      .code {
        font:
          bold 22px ui-monospace,
          monospace;
        user-select: all;
      }
      button,
      select {
        padding: 6px 10px;
        border: 1px solid var(--muted);
        border-radius: 12px;
        font:
          13px/1.5 system-ui,
          sans-serif;
        color: inherit;
        background: var(--card);
        cursor: pointer;
      }
      button:hover {
        color: #0f172a;
        background: #f97316;
      }
    </style>
  </head>
  <body>
    <header><h1>Perron dev console</h1></header>
    <main></main>
    <script type="module">
      const main = document.querySelector('main');
      let shown;

      async function refresh() {
        const station = main.querySelector('select')?.value ?? 'UT';
        const response = await fetch(`/dev/console/state?station=${station}`);
        const html = await response.text();
        if (response.ok && html !== shown) main.innerHTML = shown = html;
      }

      main.addEventListener('change', refresh);
      main.addEventListener('submit', async (event) => {
        event.preventDefault();
        const body = new URLSearchParams(new FormData(event.target, event.submitter));
        await fetch(event.target.action, { method: 'POST', body });
        await refresh();
      });
      setInterval(refresh, 1000);
      refresh();
    </script>
  </body>
</html>
