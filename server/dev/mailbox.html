<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Captured mail · {{.OrganizationName}}</title>
    <style>
      :root { color-scheme: light dark; font: 14px/1.45 system-ui, sans-serif; --border: 1px solid light-dark(#e5e7eb, #29344d); }
      body { display: grid; grid-template: 100vh / minmax(200px, 360px) 1fr; margin: 0; }
      nav { overflow-y: auto; border-right: var(--border); }
      h1, p { margin: 16px; }
      h1 { font-size: 18px; }
      a { display: block; padding: 12px 16px; border-top: var(--border); color: inherit; text-decoration: none; overflow-wrap: anywhere; }
      a[aria-current] { background: light-dark(#ebf2ff, #17294f); }
      small { display: block; color: light-dark(#5b6472, #9faabd); }
      main { display: grid; grid-template-rows: 1fr auto; }
      iframe { width: 100%; height: 100%; border: 0; }
      details { padding: 12px 16px; border-top: var(--border); }
      pre { white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <nav>
      <h1>Captured mail <small>{{.OrganizationName}}</small></h1>
      {{- range .Messages}}
      <a href="?number={{.Number}}" {{if eq .Number $.Selected.Number}}aria-current="page"{{end}}>{{.Subject}}<small>To {{.To}}</small></a>
      {{- else}}
      <p>No mail yet. Submit a form or ask for a password reset, then reload this page.</p>
      {{- end}}
    </nav>
    {{- with .Selected}}
    <main>
      <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="&lt;!doctype html>&lt;base target=_blank>{{.HTML}}"></iframe>
      <details><summary>Text part</summary><pre>{{.Text}}</pre></details>
    </main>
    {{- end}}
  </body>
</html>
